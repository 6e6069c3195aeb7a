import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { PINNED_TEXT_SCALE, space } from '../../shared/theme/palette';
import { Icon } from '../../shared/ui/Icon';
import { Segments } from '../../shared/ui/Segments';
import { Text } from '../../shared/ui/Text';
import { KIND_LOOKS, labelOf } from './describe';
import { MeterStanding } from './MeterStanding';
import { texts } from './texts';

export const tabsOf = ({ role }) =>
  ['consumption', 'bills', 'readings', 'contract'].filter(
    (tab) => role === 'holder' || tab !== 'readings',
  );

/** Which meter this is, and the control that moves between its sections. */
export function MeterTabs({ meter, tab, onChange }) {
  const t = useTexts(texts);
  const { icon, tone } = KIND_LOOKS[meter.kind];
  const options = tabsOf(meter).map((value) => ({
    value,
    label: t(value),
    testID: `tab-${value}`,
  }));
  return (
    <View style={styles.top}>
      <View style={styles.identity}>
        <View style={styles.label}>
          <Icon name={icon} tone={tone} size={16} />
          <Text variant="detail" maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.words}>
            {labelOf(meter, t)}
          </Text>
        </View>
        <MeterStanding meter={meter} />
      </View>
      <Segments label={t('tabs')} options={options} value={tab} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: 2, gap: space.s },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
