import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/palette';
import { useColors } from '../theme/styles';

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color, tone }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={color ?? (tone ? colors.tones[tone].ink : colors.muted)}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

export function RoundIcon({ name, tone = 'info', size = 50 }) {
  const { ground } = useColors().tones[tone];
  return (
    <View style={[styles.round, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
