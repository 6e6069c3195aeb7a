import { useBill } from '../features/bills/hooks';
import { PaymentSlip } from '../features/payment/PaymentSlip';
import { texts } from '../features/payment/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function PaymentBarcode({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <QueryView query={useBill(route.params)}>{(found) => <PaymentSlip {...found} />}</QueryView>
    </Page>
  );
}
