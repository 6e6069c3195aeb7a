import { BillSheet } from '../features/bills/BillSheet';
import { useBill } from '../features/bills/hooks';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function BillDetail({ route }) {
  return (
    <Page>
      <QueryView query={useBill(route.params)}>{(found) => <BillSheet {...found} />}</QueryView>
    </Page>
  );
}
