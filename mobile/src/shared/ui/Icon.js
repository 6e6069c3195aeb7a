import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';
import { radius } from '../theme/palette';
import { useColors } from '../theme/styles';

/**
 * An Ionicons glyph. It is decoration: the control around it carries the label. The library's own
 * component would check its font at every mount, and take up no room until that has loaded.
 */
export function Icon({ name, size = 22, color, tone }) {
  const colors = useColors();
  const ink = color ?? (tone ? colors.tones[tone].ink : colors.muted);
  const look = { color: ink, fontSize: size, lineHeight: size, width: size };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export function RoundIcon({ name, tone = 'info', size = 50 }) {
  const { ground } = useColors().tones[tone];
  return (
    <View style={[styles.round, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), textAlign: 'center', userSelect: 'none' },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
