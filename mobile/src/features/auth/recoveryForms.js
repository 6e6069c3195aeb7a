import { useNavigation } from '@react-navigation/native';
import { emailSchema, resetSchema } from '@utility-account/rules/schemas/accounts.js';
import { EmailField } from '../../entities/account/EmailField';
import { NewPasswordField } from '../../entities/account/NewPasswordField';
import { attemptParams, useReopening } from '../../entities/code/attempt';
import { CodeField } from '../../entities/code/CodeField';
import { CodeHeading } from '../../entities/code/CodeHeading';
import { Resend } from '../../entities/code/Resend';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useOnward } from '../../shared/form/useOnward';
import { useTexts } from '../../shared/i18n/translate';
import { useAddProfile } from '../../shared/profiles/useAddProfile';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Heading } from '../../shared/ui/Heading';
import { Text } from '../../shared/ui/Text';
import { forgot, resend, resetByCode, resetByLink } from './api';
import { texts } from './texts';

const byCodeSchema = resetSchema.pick(['code', 'password']);
const byLinkSchema = resetSchema.pick(['password']);

/** Someone else may have spent the address's tries, which the mailed link does not need. */
function LinkStillWorks({ form }) {
  const t = useTexts(texts);
  return form.failure.code === 'too_many_tries' && <Text variant="label">{t('useLink')}</Text>;
}

export function ForgotForm({ email = '' }) {
  const t = useTexts(texts);
  const onward = useOnward();
  const form = useForm({
    schema: emailSchema,
    initialValues: { email },
    onSubmit: async (values) =>
      onward.navigate('ResetPassword', attemptParams(await forgot(values), values.email)),
  });
  return (
    <>
      <Heading title={t('forgotTitle')} subtitle={t('forgotDetail')} />
      <Card>
        <EmailField testID="forgot-email" form={form} autoComplete="username" />
        <Submit testID="forgot-submit" form={form} label={t('sendCode')} anonymous>
          <LinkStillWorks form={form} />
        </Submit>
      </Card>
    </>
  );
}

export function ResetByCodeForm({ attemptId, email }) {
  const t = useTexts(texts);
  useReopening({ anonymous: true });
  const addProfile = useAddProfile();
  const form = useForm({
    schema: byCodeSchema,
    initialValues: { code: '', password: '' },
    onSubmit: async (values) => addProfile(await resetByCode({ attemptId, ...values })),
  });
  return (
    <>
      <CodeHeading email={email} lead={t('sentIfKnown')} />
      <Card>
        <CodeField form={form} next="password" onComplete={() => form.focus('password')} />
        <NewPasswordField testID="new-password" form={form} person={{ email }} />
        <Submit testID="reset-submit" form={form} label={t('save')} anonymous>
          <LinkStillWorks form={form} />
        </Submit>
      </Card>
      <Resend send={resend} onSent={() => form.setValue('code', '')} />
    </>
  );
}

export function ResetByLinkForm({ secret }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const addProfile = useAddProfile();
  const form = useForm({
    schema: byLinkSchema,
    initialValues: { password: '' },
    onSubmit: async (values) => addProfile(await resetByLink({ secret, ...values })),
  });
  return (
    <>
      <Heading title={t('chooseTitle')} subtitle={t('signsOut')} />
      <Card>
        <NewPasswordField testID="new-password" form={form} autoFocus />
        <Submit testID="reset-submit" form={form} label={t('save')} anonymous>
          {form.failure?.code === 'link_gone' && (
            <Button
              testID="ask-again"
              variant="outlined"
              label={t('askAgain')}
              onPress={() => navigation.replace('ForgotPassword')}
            />
          )}
        </Submit>
      </Card>
    </>
  );
}
