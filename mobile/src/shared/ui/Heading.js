import { StyleSheet, View } from 'react-native';
import { space } from '../theme/palette';
import { Text } from './Text';

/** A bold centred title over a grey line of context. */
export function Heading({ title, subtitle, large }) {
  return (
    <View style={styles.heading}>
      <Text variant={large ? 'hero' : 'title'} center>
        {title}
      </Text>
      {subtitle ? (
        <Text tone="muted" center>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs, marginBottom: space.xs } });
