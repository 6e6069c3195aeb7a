import { SupplierContact } from '../entities/supplier/SupplierContact';
import { ConfirmLinkForm } from '../features/linkMeter/ConfirmLinkForm';
import { Page } from '../shared/ui/Page';

export function ConfirmLink({ route }) {
  return (
    <Page>
      <ConfirmLinkForm email={route.params.email} />
      <SupplierContact />
    </Page>
  );
}
