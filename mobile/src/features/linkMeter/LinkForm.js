import { useNavigation } from '@react-navigation/native';
import { linkSchema } from '@utility-account/rules/schemas/linking.js';
import { HaveLinkCode } from '../../entities/code/linkCode';
import { Submit } from '../../shared/form/Submit';
import { TextField } from '../../shared/form/TextField';
import { useDraftForm } from '../../shared/form/useDraftForm';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Heading } from '../../shared/ui/Heading';
import { Text } from '../../shared/ui/Text';
import { BillDrawing } from './BillDrawing';
import { DRAFTS, useLink } from './hooks';
import { texts } from './texts';

function MismatchHint({ maskedOib }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <>
      <Text variant="detail" tone="neutral">
        {t('mismatchHint', { maskedOib })}
      </Text>
      <Button
        testID="link-add-profile"
        variant="link"
        icon="person-add-outline"
        label={t('addProfile')}
        onPress={() => navigation.push('SignIn')}
      />
    </>
  );
}

export function LinkForm({ canSkip }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const maskedOib = useProfile()?.maskedOib;
  const form = useDraftForm(DRAFTS.numbers, {
    schema: linkSchema,
    initialValues: { code: '', customerNumber: '' },
    onSubmit: useLink(),
  });
  const number = (name) => ({
    form,
    name,
    label: t(name),
    hint: t(`${name}Hint`),
    inputMode: 'numeric',
    autoComplete: 'off',
  });

  return (
    <>
      <Heading title={t('heading')} subtitle={t('detail')} />
      <BillDrawing />
      <Card>
        <TextField testID="link-code" next="customerNumber" {...number('code')} />
        <TextField testID="link-customer-number" {...number('customerNumber')} />
        <Submit testID="link-submit" form={form} label={t('link')}>
          {form.failure?.code === 'mismatch' && <MismatchHint maskedOib={maskedOib} />}
        </Submit>
      </Card>
      {canSkip && (
        <Button
          testID="link-skip"
          variant="outlined"
          label={t('skip')}
          onPress={() => navigation.popTo('Home')}
        />
      )}
      <HaveLinkCode />
    </>
  );
}
