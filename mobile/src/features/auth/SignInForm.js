import { useNavigation } from '@react-navigation/native';
import { signInSchema } from '@utility-account/rules/schemas/accounts.js';
import { EmailField } from '../../entities/account/EmailField';
import { PasswordField } from '../../entities/account/PasswordField';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { useProfiles } from '../../shared/profiles/hooks';
import { useAddProfile } from '../../shared/profiles/useAddProfile';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { signIn } from './api';
import { texts } from './signInTexts';
import { WayOut } from './Welcome';

function NewHere() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <>
      <Text variant="detail" center>
        {t('newHere')}
      </Text>
      <Button
        testID="register"
        variant="outlined"
        label={t('register')}
        onPress={() => navigation.navigate('Register')}
      />
    </>
  );
}

export function SignInForm({ email = '' }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const addProfile = useAddProfile();
  const isReturning = useProfiles().some((profile) => profile.email === email);
  const form = useForm({
    schema: signInSchema,
    initialValues: { email, password: '' },
    onSubmit: async (values) => addProfile(await signIn(values)),
  });
  return (
    <>
      <Card>
        <EmailField testID="sign-in-email" form={form} next="password" autoComplete="username" />
        <PasswordField testID="sign-in-password" form={form} />
        <Submit testID="sign-in-submit" form={form} label={t('submit')} anonymous />
        <Button
          testID="forgot-password"
          variant="link"
          label={t('forgot')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
      </Card>
      {!isReturning && <NewHere />}
      <WayOut />
    </>
  );
}
