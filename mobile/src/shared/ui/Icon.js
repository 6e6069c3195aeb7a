import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/palette';
import { useColors } from '../theme/styles';

/** The box keeps its size while the font loads. */
function Glyph({ name, size, color, box, style }) {
  return (
    <View aria-hidden style={[styles.box, { width: box, height: box }, style]}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color, tone }) {
  const colors = useColors();
  const ink = color ?? (tone ? colors.tones[tone].ink : colors.muted);
  return <Glyph name={name} size={size} color={ink} box={size} />;
}

export function RoundIcon({ name, tone = 'info', size = 50 }) {
  const { ink, ground } = useColors().tones[tone];
  const round = { borderRadius: radius.round, backgroundColor: ground };
  return <Glyph name={name} size={Math.round(size * 0.48)} color={ink} box={size} style={round} />;
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
