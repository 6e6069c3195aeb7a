import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/palette';
import { useColors } from '../theme/styles';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', style, ...props }) {
  const { ink, ground } = useColors().tones[tone];
  const colored = { backgroundColor: ground, borderColor: `${ink}40` };
  return (
    <View style={[styles.pill, colored, style]} {...props}>
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.card, borderWidth: 1 },
  label: { fontWeight: '600' },
});
