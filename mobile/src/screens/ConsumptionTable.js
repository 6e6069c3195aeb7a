import { MeterPage } from '../features/consumption/MeterPage';
import { Table } from '../features/consumption/table/Table';
import { texts } from '../features/consumption/table/texts';
import { useTexts } from '../shared/i18n/translate';

export function ConsumptionTable({ route: { params } }) {
  const t = useTexts(texts);
  return <MeterPage title={t('title')} meterId={params.meterId} Content={Table} />;
}
