import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { IconButton } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { texts } from '../texts';

/** The chosen month's name, between arrows to its neighbours. */
export function MonthStepper({ title, chosen: { index, count, choose } }) {
  const t = useTexts(texts);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        disabled={index === 0}
        onPress={() => choose(index - 1)}
      />
      <Text variant="strong" center aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={index === count - 1}
        onPress={() => choose(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.m },
  title: { flex: 1 },
});
