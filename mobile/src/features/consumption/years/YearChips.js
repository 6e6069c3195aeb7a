import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { TOUCH_TARGET } from '../../../shared/theme/palette';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { texts } from './texts';

/** The chart's legend, where each year is also ticked in or out. The last one shown stays. */
export function YearChips({ years, shown, onChange }) {
  const t = useTexts(texts);
  const toggle = (year) => {
    const others = shown.filter((each) => each !== year);
    if (others.length > 0) onChange(shown.includes(year) ? others : [...shown, year]);
  };
  return (
    <View role="group" aria-label={t('shown')} style={styles.chips}>
      {years.map(({ year, color }) => (
        <Touchable
          key={year}
          role="checkbox"
          aria-checked={shown.includes(year)}
          onPress={() => toggle(year)}
          style={styles.chip}
        >
          <Icon
            name={shown.includes(year) ? 'checkbox' : 'square-outline'}
            size={18}
            color={color}
          />
          <Text variant="label" figures>
            {t('year', { year })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  chip: {
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
