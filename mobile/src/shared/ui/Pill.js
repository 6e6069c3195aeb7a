import { StyleSheet } from 'react-native';
import { radius } from '../theme/palette';
import { useColors } from '../theme/styles';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', style }) {
  const { ink, ground } = useColors().tones[tone];
  const colored = { backgroundColor: ground, borderColor: `${ink}40` };
  return (
    <Text variant="caption" tone={tone} style={[styles.pill, colored, style]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    fontWeight: '600',
  },
});
