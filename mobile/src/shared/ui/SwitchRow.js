import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../theme/palette';
import { themedStyles } from '../theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A toggle whose whole row is the one control, for thumbs and screen readers alike. */
export function SwitchRow({ label, detail, value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...props}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.page },
}));
