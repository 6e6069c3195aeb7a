import { StyleSheet, View } from 'react-native';
import { space } from '../theme/palette';
import { Text } from './Text';

/** A label at the left and its `value` (or children) at the right, below it when both are long. */
export function DetailRow({ label, value, tone, children, ...props }) {
  return (
    <View accessible={!children} style={styles.row} {...props}>
      <Text tone="muted">{label}</Text>
      <View style={styles.value}>
        {children ?? (
          <Text variant="strong" figures tone={tone} style={styles.right}>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  right: { textAlign: 'right' },
});
