import { StyleSheet, View } from 'react-native';
import { useChartColors } from './chartColors';

const LEAST_HEIGHT = 2;

/** Months as small bars without an axis. Plain views, so that Home needs no drawing library. */
export function MiniBars({ slots, kind, height, style }) {
  const colors = useChartColors();
  const highest = Math.max(...slots.map(({ entry }) => entry?.quantity ?? 0)) || 1;
  const lookOf = (entry) => ({
    height: Math.max(LEAST_HEIGHT, ((entry?.quantity ?? 0) / highest) * height),
    backgroundColor: entry ? colors[kind] : colors.earlier,
    opacity: entry && entry.quality !== 'actual' ? 0.45 : 1,
  });
  return (
    <View aria-hidden style={[styles.bars, { height }, style]}>
      {slots.map(({ month, entry }) => (
        <View key={month.slice(5)} style={[styles.bar, lookOf(entry)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
