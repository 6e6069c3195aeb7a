import { signInSchema } from '@utility-account/rules/schemas/accounts.js';
import { Submit } from '../../shared/form/Submit';
import { TextField } from '../../shared/form/TextField';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { addProfile } from '../../shared/profiles/enter';
import { Card } from '../../shared/ui/Card';
import { signIn } from './api';
import { texts } from './texts';

export function SignInForm({ email = '' }) {
  const t = useTexts(texts);
  const form = useForm({
    schema: signInSchema,
    initialValues: { email, password: '' },
    onSubmit: async (values) => addProfile(await signIn(values)),
  });
  return (
    <Card>
      <TextField
        testID="sign-in-email"
        form={form}
        name="email"
        next="password"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
      />
      <TextField
        testID="sign-in-password"
        form={form}
        name="password"
        label={t('password')}
        secureTextEntry
        autoComplete="current-password"
      />
      <Submit testID="sign-in-submit" form={form} label={t('signIn')} anonymous />
    </Card>
  );
}
