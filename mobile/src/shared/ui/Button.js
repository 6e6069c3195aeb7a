import { ActivityIndicator, View } from 'react-native';
import { radius, solid, space, TOUCH_TARGET } from '../theme/palette';
import { themedStyles, useColors } from '../theme/styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `variant`: filled, outlined or link. Paper's own button keeps its label to one line, which
 * cuts Croatian labels short at large text sizes.
 */
export function Button({
  label,
  icon,
  variant = 'filled',
  danger,
  busy,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const accent = danger ? colors.tones.bad.ink : colors.accent;
  const onFill = danger ? solid.ink : colors.onAccent;
  const color = variant === 'filled' ? onFill : accent;
  const frame = {
    filled: { backgroundColor: danger ? solid.red : accent },
    outlined: { borderWidth: 1, borderColor: accent },
  }[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, frame, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" center style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, badge, onPress, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton} {...props}>
      <Icon name={icon} size={24} color={colors.text} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" figures maxFontSizeMultiplier={1.2} style={styles.badgeText}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  label: { flexShrink: 1, minWidth: 0 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: solid.red,
  },
  badgeText: { color: solid.ink, fontWeight: '700', textAlign: 'center' },
}));
