import { useHome } from '../entities/meter/hooks';
import { OpenBillList } from '../features/bills/OpenBillList';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function OpenBills() {
  return (
    <Page scroll={false}>
      <QueryView query={useHome()}>{(home) => <OpenBillList home={home} />}</QueryView>
    </Page>
  );
}
