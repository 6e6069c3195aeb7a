import { ForgotForm } from '../features/auth/recoveryForms';
import { Page } from '../shared/ui/Page';

export function ForgotPassword({ route }) {
  return (
    <Page>
      <ForgotForm email={route.params?.email} />
    </Page>
  );
}
