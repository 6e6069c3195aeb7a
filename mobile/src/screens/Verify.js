import { SignUpStep } from '../entities/account/SignUpStep';
import { VerifyForm } from '../features/auth/VerifyForm';
import { Page } from '../shared/ui/Page';

export function Verify({ route: { params } }) {
  return (
    <Page>
      <SignUpStep step={2} />
      <VerifyForm attemptId={params.attemptId} email={params.email} />
    </Page>
  );
}
