import { ChangePasswordForm } from '../features/security/ChangePasswordForm';
import { Page } from '../shared/ui/Page';

export function ChangePassword() {
  return (
    <Page>
      <ChangePasswordForm />
    </Page>
  );
}
