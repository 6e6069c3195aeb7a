import { useHome } from '../entities/meter/hooks';
import { OpenBillList } from '../features/bills/OpenBillList';
import { texts } from '../features/bills/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function OpenBills() {
  const t = useTexts(texts);
  return (
    <Page title={t('openTitle')} scroll={false}>
      <QueryView query={useHome()}>{(home) => <OpenBillList home={home} />}</QueryView>
    </Page>
  );
}
