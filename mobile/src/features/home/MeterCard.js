import { useNavigation } from '@react-navigation/native';
import { nextDueBill, overdueCents } from '@utility-account/rules/bills.js';
import { formatAddress } from '@utility-account/rules/format.js';
import { memo } from 'react';
import { View } from 'react-native';
import { BillStatus } from '../../entities/bill/BillStatus';
import { isActive, KIND_LOOKS, labelOf, useKindName } from '../../entities/meter/describe';
import { MeterStanding } from '../../entities/meter/MeterStanding';
import { isTextLarge } from '../../shared/device/textSize';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { layout } from '../../shared/theme/layout';
import { space } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';
import { useToday } from '../../shared/today';
import { cardStyle } from '../../shared/ui/Card';
import { RoundIcon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { texts } from './texts';

function LastBill({ bill }) {
  const t = useTexts(texts);
  const format = useFormat();
  if (!bill) return <Text variant="detail">{t('noBills')}</Text>;
  return (
    <View style={layout.spread}>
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
  const styles = useStyles();
  const navigation = useNavigation();
  const kindName = useKindName();
  const today = useToday();
  const active = isActive(meter, today);
  const { icon, tone } = KIND_LOOKS[meter.kind];
  return (
    <Touchable
      testID={active ? 'meter-card' : 'inactive-card'}
      style={styles.card}
      onPress={() => navigation.navigate('MeterDetail', { meterId: meter.id })}
    >
      <View style={styles.identity}>
        {!isTextLarge() && <RoundIcon name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong">{formatAddress(meter.address)}</Text>
          <Text variant="detail">{labelOf(meter, kindName)}</Text>
        </View>
      </View>
      <MeterStanding meter={meter} style={styles.standing} />
      <LastBill bill={meter.lastBill} />
      <NextDue openBills={meter.openBills} today={today} />
      {active && <Trend meter={meter} />}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { ...cardStyle(colors), paddingVertical: space.m, gap: 4 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginBottom: 4 },
  words: { flex: 1, gap: 2 },
  standing: { alignSelf: 'flex-start' },
}));
