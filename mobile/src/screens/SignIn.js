import { SignInForm } from '../features/auth/SignInForm';
import { Welcome } from '../features/auth/Welcome';
import { texts } from '../features/auth/signInTexts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function SignIn({ route: { params: { email } = {} } }) {
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <Welcome email={email} />
      <SignInForm key={email} email={email} />
    </Page>
  );
}
