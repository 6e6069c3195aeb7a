import { TimelinePage } from '../features/consumption/TimelinePage';
import { Table } from '../features/consumption/table/Table';

export function ConsumptionTable({ route: { params } }) {
  return <TimelinePage meterId={params.meterId} Content={Table} />;
}
