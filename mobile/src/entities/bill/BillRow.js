import { useNavigation } from '@react-navigation/native';
import { remainingCents } from '@utility-account/rules/bills.js';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { layout } from '../../shared/theme/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { Text } from '../../shared/ui/Text';
import { KIND_LOOKS, placeOf, useKindName } from '../meter/describe';
import { BillStatus } from './BillStatus';
import { texts } from './texts';

function Row({ bill, meterId, children, ...props }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      testID="bill-row"
      titleStyle={styles.amount}
      trailing={null}
      onPress={() => navigation.navigate('BillDetail', { meterId, billId: bill.id })}
      {...props}
    >
      <View style={layout.spread}>
        <Text variant="detail">{t('due', { day: format.day(bill.dueDate) })}</Text>
        <BillStatus bill={bill} />
      </View>
      {children}
    </ListRow>
  );
}

/** One of a meter's bills, by its amount and period. It opens the bill. A list that mixes meters gives the `meter` too. */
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
      detail={lines.filter(Boolean).join('\n')}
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
      detail={placeOf(meter, kindName)}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
