import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { layout } from '../../../shared/theme/layout';
import { radius, space } from '../../../shared/theme/palette';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { ChangeMark } from '../ChangeMark';
import { share } from '../chart/geometry';
import { texts } from './texts';

function YearTotal({
  year: { year, total, change, color, firstMonth, lastMonth, isComplete },
  highest,
  wording,
}) {
  const t = useTexts(texts);
  return (
    <View accessible testID="year-total" style={styles.year}>
      <View style={layout.spread}>
        <Text variant="strong">{t('year', { year })}</Text>
        <Text variant="strong" figures>
          {wording.amount(total)}
        </Text>
      </View>
      <View style={[styles.bar, { width: share(total, highest), backgroundColor: color }]} />
      {!isComplete && (
        <Text variant="detail">
          {t('incomplete', { range: wording.range(firstMonth, lastMonth) })}
        </Text>
      )}
      {change && (
        <View style={styles.change}>
          <ChangeMark change={change} wording={wording} />
          <Text variant="detail">{t('pairs', { count: change.months, year: year - 1 })}</Text>
        </View>
      )}
    </View>
  );
}

/** Each year's total, newest first, and its change over the months that both years have. */
export function YearTotals({ years, wording }) {
  const t = useTexts(texts);
  const highest = Math.max(...years.map(({ total }) => total)) || 1;
  return (
    <Card title={t('totals')} style={styles.card}>
      {[...years].reverse().map((year) => (
        <YearTotal key={year.year} year={year} highest={highest} wording={wording} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.l },
  year: { gap: 4 },
  bar: { height: space.s, minWidth: 2, borderRadius: radius.round },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
});
