import { ConfirmEmailForm, NewEmailForm } from '../features/security/emailForms';
import { texts } from '../features/security/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function ChangeEmail({ route: { params } }) {
  const t = useTexts(texts);
  return (
    <Page title={t('changeEmail')}>
      {params?.attemptId ? <ConfirmEmailForm email={params.email} /> : <NewEmailForm />}
    </Page>
  );
}
