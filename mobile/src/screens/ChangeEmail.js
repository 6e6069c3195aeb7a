import { ConfirmEmailForm, NewEmailForm } from '../features/security/emailForms';
import { Page } from '../shared/ui/Page';

export function ChangeEmail({ route: { params } }) {
  return (
    <Page>{params?.attemptId ? <ConfirmEmailForm email={params.email} /> : <NewEmailForm />}</Page>
  );
}
