import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/format';
import { space } from '../theme/palette';
import { Card } from './Card';
import { Pill } from './Pill';
import { Text } from './Text';

/** Something sent to the supplier: its `day` and `status`, then children for what it says. */
export function StatusCard({ day, status, tone, children, ...props }) {
  const format = useFormat();
  return (
    <Card style={styles.card} {...props}>
      <View style={styles.top}>
        <Text variant="strong">{format.day(day)}</Text>
        <Pill label={status} tone={tone} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
