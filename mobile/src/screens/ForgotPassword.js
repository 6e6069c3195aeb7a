import { ForgotForm } from '../features/auth/recoveryForms';
import { texts } from '../features/auth/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function ForgotPassword({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('forgot')}>
      <ForgotForm email={route.params?.email} />
    </Page>
  );
}
