import { debtCents, ownOpenBills } from '@utility-account/rules/bills.js';
import { useMemo } from 'react';
import { OpenBillRow } from '../../entities/bill/BillRow';
import { PaymentsRecorded } from '../../entities/bill/PaymentsRecorded';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Heading } from '../../shared/ui/Heading';
import { List } from '../../shared/ui/List';
import { EmptyState } from '../../shared/ui/states';
import { texts } from './texts';

const renderBill = ({ item }) => <OpenBillRow bill={item} meter={item.meter} />;

const dueFirst = (meters) =>
  meters
    .flatMap((meter) => ownOpenBills([meter]).map((bill) => ({ ...bill, meter })))
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));

/** Every bill that makes up the profile's debt. */
export function OpenBillList({ home: { meters, paymentsRecordedThrough } }) {
  const t = useTexts(texts);
  const format = useFormat();
  const bills = useMemo(() => dueFirst(meters), [meters]);
  const count = bills.length;
  return (
    <List
      data={bills}
      renderItem={renderBill}
      header={
        count > 0 && (
          <Heading title={format.money(debtCents(bills))} subtitle={t('owed', { count })} />
        )
      }
      footer={count > 0 && <PaymentsRecorded through={paymentsRecordedThrough} />}
      empty={<EmptyState icon="checkmark-circle-outline" tone="good" title={t('nothingOwed')} />}
    />
  );
}
