import { useBill } from '../features/bills/hooks';
import { PaymentSlip } from '../features/payment/PaymentSlip';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function PaymentBarcode({ route }) {
  return (
    <Page>
      <QueryView query={useBill(route.params)}>{(found) => <PaymentSlip {...found} />}</QueryView>
    </Page>
  );
}
