import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { ListRow } from '../../shared/ui/ListRow';
import { Text } from '../../shared/ui/Text';
import { BillStatus } from './BillStatus';
import { texts } from './texts';

/** A bill that opens its detail. Pass `meter` in a list that mixes meters. */
export function BillRow({ bill, meter }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      testID="bill-row"
      title={format.money(bill.amountCents)}
      detail={format.period(bill.periodFrom, bill.periodTo)}
      trailing={<BillStatus bill={bill} />}
      onPress={() => navigation.navigate('BillDetail', { meterId: bill.meterId, billId: bill.id })}
    >
      <Text variant="detail">{t('due', { day: format.day(bill.dueDate) })}</Text>
      {meter && <Text variant="detail">{meter.address}</Text>}
    </ListRow>
  );
}
