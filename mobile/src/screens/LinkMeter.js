import { SignUpStep } from '../entities/account/SignUpStep';
import { SupplierContact } from '../entities/supplier/SupplierContact';
import { LinkCodeForm } from '../features/linkMeter/LinkCodeForm';
import { LinkForm } from '../features/linkMeter/LinkForm';
import { Offer, OfferedMeters } from '../features/linkMeter/OfferedMeters';
import { texts } from '../features/linkMeter/texts';
import { useTexts } from '../shared/i18n/translate';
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
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <Content {...route.params} />
      <SupplierContact />
    </Page>
  );
}
