import { useNavigation } from '@react-navigation/native';
import { remainingCents } from '@utility-account/rules/bills.js';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { ListRow } from '../../shared/ui/ListRow';
import { Text } from '../../shared/ui/Text';
import { KIND_LOOKS, placeOf, useKindName } from '../meter/describe';
import { BillStatus } from './BillStatus';
import { texts } from './texts';

function Row({ bill, meterId, lines, ...props }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  const due = t('due', { day: format.day(bill.dueDate) });
  return (
    <ListRow
      testID="bill-row"
      titleStyle={styles.amount}
      status={<BillStatus bill={bill} />}
      detail={[...lines, due].filter(Boolean).join('\n')}
      trailing={null}
      onPress={() => navigation.navigate('BillDetail', { meterId, billId: bill.id })}
      {...props}
    />
  );
}

/** A bill by its amount and period, which opens it. A list that mixes meters gives the `meter`. */
export function BillRow({ bill, meter }) {
  const t = useTexts(texts);
  const format = useFormat();
  const kindName = useKindName();
  const remaining = remainingCents(bill);
  const lines = [meter && placeOf(meter, kindName), format.period(bill.periodFrom, bill.periodTo)];
  return (
    <Row
      bill={bill}
      meterId={bill.meterId}
      {...(meter ? KIND_LOOKS[meter.kind] : { icon: 'receipt-outline' })}
      title={format.money(bill.amountCents)}
      lines={lines}
    >
      {remaining > 0 && remaining !== bill.amountCents && (
        <Text variant="label">{t('left', { amount: format.money(remaining) })}</Text>
      )}
    </Row>
  );
}

/** One of a meter's `openBills` in a list of several meters', by what is still owed. */
export function OpenBillRow({ bill, meter }) {
  const format = useFormat();
  const kindName = useKindName();
  return (
    <Row
      bill={bill}
      meterId={meter.id}
      {...KIND_LOOKS[meter.kind]}
      title={format.money(remainingCents(bill))}
      lines={[placeOf(meter, kindName)]}
    />
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
