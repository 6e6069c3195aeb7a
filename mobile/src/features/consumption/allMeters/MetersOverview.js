import { allBills, totalsByKind } from '@utility-account/rules/consumption/allMeters.js';
import { useMemo, useState } from 'react';
import { BillRow } from '../../../entities/bill/BillRow';
import { useMeterDetails } from '../../../entities/meter/hooks';
import { LinkFirst } from '../../../entities/meter/LinkFirst';
import { useTexts } from '../../../shared/i18n/translate';
import { useToday } from '../../../shared/today';
import { List } from '../../../shared/ui/List';
import { Loading } from '../../../shared/ui/Loading';
import { Note } from '../../../shared/ui/Note';
import { Segments } from '../../../shared/ui/Segments';
import { EmptyState } from '../../../shared/ui/states';
import { KindTotal } from './KindTotal';
import { MeterTotal } from './MeterTotal';
import { texts } from './texts';

const keyOf = ({ bill, meter }) => (bill ?? meter).id;
const typeOf = ({ bill }) => (bill ? 'bill' : 'meter');
const renderRow = ({ item }) => (item.bill ? <BillRow {...item} /> : <MeterTotal row={item} />);

function Lists({ meters, details }) {
  const t = useTexts(texts);
  const today = useToday();
  const [list, setList] = useState('meters');
  const detailOf = useMemo(() => {
    const byId = new Map(meters.map(({ id }, index) => [id, details[index]]));
    return ({ id }) => byId.get(id);
  }, [meters, details]);
  const kinds = useMemo(
    () => totalsByKind(meters, (meter) => detailOf(meter)?.consumption.entries ?? [], today),
    [meters, detailOf, today],
  );
  const rows = useMemo(
    () =>
      list === 'bills'
        ? allBills(meters, (meter) => detailOf(meter)?.bills ?? [])
        : kinds.flatMap((kind) => kind.rows),
    [list, meters, detailOf, kinds],
  );

  const options = ['meters', 'bills'].map((value) => ({
    value,
    label: t(value),
    testID: `all-${value}`,
  }));
  const hasOlderBills = list === 'bills' && details.some((detail) => detail?.hasOlderBills);
  return (
    <List
      data={rows}
      firstRows={1}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      header={
        <>
          {details.includes(null) && <Note tone="warning" text={t('notStored')} />}
          {kinds.map((kind) => (
            <KindTotal key={kind.kind} {...kind} />
          ))}
          <Segments label={t('lists')} options={options} value={list} onChange={setList} />
        </>
      }
      empty={<EmptyState icon="receipt-outline" title={t('noBills')} />}
      footer={hasOlderBills && <Note text={t('olderBills')} />}
    />
  );
}

/** Electricity and gas totalled apart, then every meter, or every bill, from what the phone holds. */
export function MetersOverview({ meters }) {
  const details = useMeterDetails(meters);
  if (meters.length === 0) return <LinkFirst />;
  return details ? <Lists meters={meters} details={details} /> : <Loading />;
}
