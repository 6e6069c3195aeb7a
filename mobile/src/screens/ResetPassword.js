import { ForgotForm, ResetByCodeForm, ResetByLinkForm } from '../features/auth/recoveryForms';
import { Page } from '../shared/ui/Page';

/** A link that lost its secret on the way can only ask for another. */
function Content({ secret, attemptId, email }) {
  if (secret) return <ResetByLinkForm secret={secret} />;
  return attemptId ? <ResetByCodeForm attemptId={attemptId} email={email} /> : <ForgotForm />;
}

export function ResetPassword({ route }) {
  return (
    <Page>
      <Content {...route.params} />
    </Page>
  );
}
