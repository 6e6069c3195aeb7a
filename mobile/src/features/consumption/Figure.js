import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../shared/theme/palette';
import { Text } from '../../shared/ui/Text';
import { ChangeMark } from './ChangeMark';

/** Below this width the change fits beside some totals only, and the page would jump between them. */
const NARROW = 360;

/** A total under its `title`, with its change from a year earlier and lines that qualify it. */
export function Figure({ title, total, change, wording, notes, variant = 'hero', ...props }) {
  const isNarrow = useWindowDimensions().width < NARROW;
  return (
    <View accessible style={styles.figure} {...props}>
      <Text variant="detail">{title}</Text>
      <View style={[styles.amount, isNarrow && styles.stacked]}>
        <Text variant={variant} figures>
          {wording.total(total)}
        </Text>
        {change && <ChangeMark filled change={change} wording={wording} />}
      </View>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="detail">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    rowGap: 2,
    paddingBottom: 2,
  },
});
