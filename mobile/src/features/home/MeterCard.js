import { useNavigation } from '@react-navigation/native';
import { nextDueBill, overdueCents } from '@utility-account/rules/bills.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BillStatus } from '../../entities/bill/BillStatus';
import { isActive } from '../../entities/meter/describe';
import { MeterRow } from '../../entities/meter/MeterRow';
import { MeterStanding } from '../../entities/meter/MeterStanding';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { useToday } from '../../shared/today';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

function LastBill({ bill }) {
  const t = useTexts(texts);
  const format = useFormat();
  if (!bill) return <Text variant="detail">{t('noBills')}</Text>;
  return (
    <View style={styles.bill}>
      <Text variant="detail">
        {t('lastBill')}{' '}
        <Text variant="strong" figures>
          {format.money(bill.amountCents)}
        </Text>
      </Text>
      <BillStatus bill={bill} />
    </View>
  );
}

/** An older bill may be overdue while the last one is paid, so this looks at all open ones. */
function NextDue({ openBills, today }) {
  const t = useTexts(texts);
  const format = useFormat();
  const next = nextDueBill(openBills);
  if (!next) return null;
  const overdue = overdueCents(openBills, today);
  const words = { day: format.day(next.dueDate), amount: format.money(overdue) };
  return (
    <Text variant="detail" tone={overdue > 0 ? 'bad' : undefined}>
      {t(overdue > 0 ? 'overdueSince' : 'nextDue', words)}
    </Text>
  );
}

export const MeterCard = memo(function MeterCard({ meter, Trend }) {
  const navigation = useNavigation();
  const today = useToday();
  const active = isActive(meter, today);
  return (
    <MeterRow
      meter={meter}
      testID={active ? 'meter-card' : 'inactive-card'}
      trailing={null}
      style={styles.card}
      onPress={() => navigation.navigate('MeterDetail', { meterId: meter.id })}
    >
      <MeterStanding meter={meter} style={styles.standing} />
      <LastBill bill={meter.lastBill} />
      <NextDue openBills={meter.openBills} today={today} />
      {active && <Trend meter={meter} />}
    </MeterRow>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start' },
  standing: { alignSelf: 'flex-start', marginTop: 4 },
  bill: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
