import { normalizeOib, OIB_LENGTH } from '@utility-account/rules/oib.js';
import { registerSchema } from '@utility-account/rules/schemas/accounts.js';
import { EmailField } from '../../entities/account/EmailField';
import { NewPasswordField } from '../../entities/account/NewPasswordField';
import { attemptParams } from '../../entities/code/attempt';
import { useSupplierInfo } from '../../entities/supplier/hooks';
import { openPage } from '../../shared/device/browser';
import { Submit } from '../../shared/form/Submit';
import { TextField } from '../../shared/form/TextField';
import { useDraftForm } from '../../shared/form/useDraftForm';
import { useOnward } from '../../shared/form/useOnward';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { register } from './api';
import { AddressInUse, ownAddress } from './ownAddress';
import { texts } from './texts';

const schema = registerSchema.shape({ email: ownAddress() });

function PrivacyLink() {
  const t = useTexts(texts);
  const url = useSupplierInfo().supplier?.privacyUrl;
  if (!url) return null;
  return <Button variant="link" role="link" label={t('privacy')} onPress={() => openPage(url)} />;
}

export function RegisterForm() {
  const t = useTexts(texts);
  const onward = useOnward();
  const form = useDraftForm('register', {
    schema,
    initialValues: { fullName: '', oib: '', email: '', password: '' },
    onSubmit: async (person) =>
      onward.navigate('Verify', attemptParams(await register(person), person.email)),
  });
  const checkOnceWhole = (oib) => normalizeOib(oib).length >= OIB_LENGTH && form.touch('oib');

  return (
    <>
      <Card>
        <TextField
          testID="register-name"
          form={form}
          name="fullName"
          next="oib"
          label={t('fullName')}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="name"
        />
        <TextField
          testID="register-oib"
          form={form}
          name="oib"
          next="email"
          label={t('oib')}
          hint={t('oibHint')}
          inputMode="numeric"
          autoComplete="off"
          onChangeText={checkOnceWhole}
        />
        <EmailField
          testID="register-email"
          form={form}
          next="password"
          hint={t('emailHint')}
          autoComplete="username"
        >
          <AddressInUse form={form} />
        </EmailField>
        <NewPasswordField
          testID="register-password"
          form={form}
          label={t('password')}
          person={form.values}
        />
        <Submit testID="register-submit" form={form} label={t('create')} anonymous />
      </Card>
      <PrivacyLink />
    </>
  );
}
