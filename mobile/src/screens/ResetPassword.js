import { ForgotForm, ResetByCodeForm, ResetByLinkForm } from '../features/auth/recoveryForms';
import { texts } from '../features/auth/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

/** A link that lost its secret on the way can only ask for another. */
function Content({ secret, attemptId, email }) {
  if (secret) return <ResetByLinkForm secret={secret} />;
  return attemptId ? <ResetByCodeForm attemptId={attemptId} email={email} /> : <ForgotForm />;
}

export function ResetPassword({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('reset')}>
      <Content {...route.params} />
    </Page>
  );
}
