import { SupplierContact } from '../entities/supplier/SupplierContact';
import { ConfirmLinkForm } from '../features/linkMeter/ConfirmLinkForm';
import { texts } from '../features/linkMeter/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function ConfirmLink({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('confirm')}>
      <ConfirmLinkForm email={route.params.email} />
      <SupplierContact />
    </Page>
  );
}
