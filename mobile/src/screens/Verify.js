import { SignUpStep } from '../entities/account/SignUpStep';
import { VerifyForm } from '../features/auth/VerifyForm';
import { texts } from '../features/auth/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function Verify({ route: { params } }) {
  const t = useTexts(texts);
  return (
    <Page title={t('verify')}>
      <SignUpStep step={2} />
      <VerifyForm attemptId={params.attemptId} email={params.email} />
    </Page>
  );
}
