import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { space } from '../theme/palette';
import { Card } from './Card';
import { Pill } from './Pill';
import { Text } from './Text';

/** A card whose `title` has a `status` beside it. */
export function StatusCard({ title, status, tone, children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <View style={layout.spread}>
        <Text variant="strong">{title}</Text>
        <Pill label={status} tone={tone} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
});
