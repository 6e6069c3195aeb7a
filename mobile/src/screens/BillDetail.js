import { BillSheet } from '../features/bills/BillSheet';
import { useBill } from '../features/bills/hooks';
import { texts } from '../features/bills/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function BillDetail({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('billTitle')}>
      <QueryView query={useBill(route.params)}>{(found) => <BillSheet {...found} />}</QueryView>
    </Page>
  );
}
