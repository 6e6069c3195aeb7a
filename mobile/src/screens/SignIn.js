import { SignInForm } from '../features/auth/SignInForm';
import { texts } from '../features/auth/texts';
import { useTexts } from '../shared/i18n/translate';
import { Heading } from '../shared/ui/Heading';
import { Page } from '../shared/ui/Page';

export function SignIn({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('signIn')}>
      <Heading large title="Utility Account" subtitle={t('welcome')} />
      <SignInForm email={route.params?.email} />
    </Page>
  );
}
