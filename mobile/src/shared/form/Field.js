import { StyleSheet, View } from 'react-native';
import { space } from '../theme/palette';
import { Text } from '../ui/Text';

/** A label above any control, with its error and its hint below. */
export function Field({ label, hint, error, noteId, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text key="error" id={noteId} role="alert" variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text id={error ? undefined : noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
