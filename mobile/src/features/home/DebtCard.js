import { useNavigation } from '@react-navigation/native';
import { debtCents, nextDueBill, overdueCents } from '@utility-account/rules/bills.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { layout } from '../../shared/theme/layout';
import { radius, solid, space } from '../../shared/theme/palette';
import { useToday } from '../../shared/today';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { texts } from './texts';

function useOutlook(openBills) {
  const t = useTexts(texts);
  const format = useFormat();
  const overdue = overdueCents(openBills, useToday());
  if (overdue > 0) return ['alert-circle', t('overdue', { amount: format.money(overdue) })];
  const next = nextDueBill(openBills);
  if (next) return ['calendar-outline', t('nextDue', { day: format.day(next.dueDate) })];
  return ['checkmark-circle', t('allPaid')];
}

export function DebtCard({ openBills }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  const [icon, outlook] = useOutlook(openBills);
  return (
    <Touchable testID="open-bills" onPress={() => navigation.navigate('OpenBills')}>
      <LinearGradient colors={solid.gradient} end={{ x: 1, y: 1 }} style={styles.card}>
        <View style={layout.spread}>
          <Text variant="strong" style={styles.ink}>
            {t('totalDebt')}
          </Text>
          <Text testID="total-debt" variant="title" figures style={styles.ink}>
            {format.money(debtCents(openBills))}
          </Text>
        </View>
        <View style={styles.outlook}>
          <Icon name={icon} size={18} color={solid.ink} />
          <Text variant="label" style={[styles.ink, styles.grow]}>
            {outlook}
          </Text>
          <Icon name="chevron-forward" size={18} color={solid.ink} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.xs, borderRadius: radius.card, backgroundColor: solid.blue },
  outlook: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ink: { color: solid.ink },
  grow: { flex: 1 },
});
