import { TimelinePage } from '../features/consumption/TimelinePage';
import { Table } from '../features/consumption/table/Table';
import { texts } from '../features/consumption/table/texts';
import { useTexts } from '../shared/i18n/translate';

export function ConsumptionTable({ route: { params } }) {
  const t = useTexts(texts);
  return <TimelinePage title={t('title')} meterId={params.meterId} Content={Table} />;
}
