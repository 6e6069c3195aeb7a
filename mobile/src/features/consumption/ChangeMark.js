import { StyleSheet, View } from 'react-native';
import { radius } from '../../shared/theme/palette';
import { Icon } from '../../shared/ui/Icon';
import { usePillStyles } from '../../shared/ui/Pill';
import { Text } from '../../shared/ui/Text';

const LOOKS = {
  [-1]: { icon: 'arrow-down', tone: 'good' },
  0: { icon: 'reorder-two', tone: 'neutral' },
  1: { icon: 'arrow-up', tone: 'warning' },
};

export const lookOf = ({ difference }) => LOOKS[Math.sign(difference)];

/** More or less than a year earlier, by arrow, colour and words. `filled` makes it a pill. */
export function ChangeMark({ change, wording, inFull, filled, variant = 'label', ...textProps }) {
  const { icon, tone } = lookOf(change);
  const tints = usePillStyles();
  return (
    <View style={[styles.mark, filled && [styles.pill, tints[tone]]]}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant={variant} tone={tone} figures style={styles.words} {...textProps}>
        {wording.change(change, { inFull })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, maxWidth: '100%' },
  pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radius.round, borderWidth: 1 },
  words: { flexShrink: 1 },
});
