import { useNavigation } from '@react-navigation/native';
import { changePasswordSchema } from '@utility-account/rules/schemas/accounts.js';
import { NewPasswordField } from '../../entities/account/NewPasswordField';
import { PasswordField } from '../../entities/account/PasswordField';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Note } from '../../shared/ui/Note';
import { useChangePassword } from './hooks';
import { texts } from './texts';

export function ChangePasswordForm() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const { displayName: fullName, email } = useProfile() ?? {};
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: useChangePassword(),
  });
  return (
    <>
      <Note text={t('signsOut')} />
      <Card>
        <PasswordField
          testID="current-password"
          form={form}
          name="currentPassword"
          next="password"
          label={t('currentPassword')}
        />
        <NewPasswordField testID="new-password" form={form} person={{ fullName, email }} />
        <Submit testID="change-password-submit" form={form} label={t('savePassword')} />
      </Card>
      <Button
        variant="link"
        label={t('forgot')}
        onPress={() => navigation.navigate('ForgotPassword', { email })}
      />
      <LeaveGuard when={form.isDirty && !form.isBusy} />
    </>
  );
}
