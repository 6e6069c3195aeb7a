import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../device/announce';
import { radius, space } from '../theme/palette';
import { useColors } from '../theme/styles';
import { Text } from './Text';

/** A tinted hint with a coloured edge: `text`, then any children. A 'bad' one is announced. */
export function Note({ text, tone = 'info', style, children, ...props }) {
  const colors = useColors();
  const { ink, ground } = colors.tones[tone];
  const isAlert = tone === 'bad';
  useEffect(() => {
    if (isAlert && text) announce(text);
  }, [isAlert, text]);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: ground, borderLeftColor: ink }, style]}
      {...props}
    >
      {text ? (
        <Text variant="detail" style={{ color: colors.text }}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.m, gap: space.xs, borderRadius: radius.field, borderLeftWidth: 4 },
});
