import { StyleSheet, View } from 'react-native';
import { KIND_LOOKS, useKindName } from '../../../entities/meter/describe';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { Card } from '../../../shared/ui/Card';
import { RoundIcon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Figure } from '../Figure';
import { MiniBars } from '../MiniBars';
import { useWording } from '../wording';
import { texts } from './texts';

/** Twelve months of electricity, or of gas, over all the meters that count. */
export function KindTotal({ kind, unit, rows, slots, total, change }) {
  const t = useTexts(texts);
  const kindName = useKindName();
  const wording = useWording(unit);
  const count = rows.filter((row) => row.isCounted && row.total !== null).length;
  const comparison = () =>
    change.months < count * slots.length
      ? t('likeForLike', { now: wording.amount(change.now), before: wording.amount(change.before) })
      : wording.wholeYear(change);
  return (
    <Card testID={`total-${kind}`} style={styles.card}>
      <View style={styles.top}>
        <RoundIcon name={KIND_LOOKS[kind].icon} tone={KIND_LOOKS[kind].tone} size={32} />
        <Text variant="strong" style={styles.name}>
          {kindName(kind)}
        </Text>
      </View>
      <Figure
        variant="title"
        title={`${t('meterCount', { count })} • ${wording.range(slots[0].month, slots.at(-1).month)}`}
        total={total}
        change={change}
        wording={wording}
        notes={[change && comparison()]}
      />
      <MiniBars slots={slots} kind={kind} height={40} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
