import { SignUpStep } from '../entities/account/SignUpStep';
import { SupplierContact } from '../entities/supplier/SupplierContact';
import { LinkCodeForm } from '../features/linkMeter/LinkCodeForm';
import { LinkForm } from '../features/linkMeter/LinkForm';
import { Offer, OfferedMeters } from '../features/linkMeter/OfferedMeters';
import { Page } from '../shared/ui/Page';

function Content({ isSignUp, isOffering, byCode }) {
  if (byCode) return <LinkCodeForm />;
  if (isOffering) return <Offer />;
  return (
    <>
      {isSignUp ? <SignUpStep step={3} /> : <OfferedMeters />}
      <LinkForm canSkip={isSignUp} />
    </>
  );
}

export function LinkMeter({ route }) {
  return (
    <Page>
      <Content {...route.params} />
      <SupplierContact />
    </Page>
  );
}
