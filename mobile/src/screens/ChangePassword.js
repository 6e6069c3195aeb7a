import { ChangePasswordForm } from '../features/security/ChangePasswordForm';
import { texts } from '../features/security/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function ChangePassword() {
  const t = useTexts(texts);
  return (
    <Page title={t('changePassword')}>
      <ChangePasswordForm />
    </Page>
  );
}
