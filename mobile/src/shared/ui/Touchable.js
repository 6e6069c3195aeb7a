import { Pressable, StyleSheet } from 'react-native';
import { pressOnSpace } from '../device/spaceKey';

/** Anything that can be tapped: a button unless `role` says otherwise, dimmed while pressed. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={pressOnSpace({ disabled, ...props })}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
