import { SignInForm } from '../features/auth/SignInForm';
import { Welcome } from '../features/auth/Welcome';
import { Page } from '../shared/ui/Page';

export function SignIn({ route: { params: { email } = {} } }) {
  return (
    <Page>
      <Welcome email={email} />
      <SignInForm key={email} email={email} />
    </Page>
  );
}
