import { totalOf } from '@utility-account/rules/consumption/figures.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { useProfileSetting } from '../../../shared/profiles/hooks';
import { layout } from '../../../shared/theme/layout';
import { space } from '../../../shared/theme/palette';
import { Card } from '../../../shared/ui/Card';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { Text } from '../../../shared/ui/Text';
import { Legend } from '../chart/Legend';
import { isDrawn } from '../chart/shapes';
import { useChartColors } from '../chartColors';
import { texts as common } from '../texts';
import { drawMonths } from './drawMonths';
import { MonthExplorer } from './MonthExplorer';
import { texts } from './texts';

/** The switch moves at once, and the profile's setting follows when the phone has stored it. */
function useCompares() {
  const [stored, store] = useProfileSetting('compareYears', false);
  const [compares, setCompares] = useState(stored);
  const change = (value) => {
    setCompares(value);
    store(value);
  };
  return [compares, change];
}

function useLayerNames(layers) {
  const t = useTexts(texts);
  const tCommon = useTexts(common);
  const shows = (wanted) => layers.some((layer) => layer.name === wanted && isDrawn(layer));
  const shared = ['low', 'exported', 'estimated', 'partial', 'noData'];
  return {
    ...Object.fromEntries(shared.map((name) => [name, tCommon(name)])),
    earlier: t('earlier'),
    unsplit: t('unsplit'),
    used: shows('low') || shows('unsplit') ? tCommon('high') : shows('exported') && t('taken'),
  };
}

/** The 24 months. `children` go beside the range, at the top. */
export function MonthsCard({ meter, slots, wording, children }) {
  const t = useTexts(texts);
  const colors = useChartColors();
  const [compares, setCompares] = useCompares();
  const { kind } = meter;
  const drawing = useMemo(
    () => drawMonths(slots, { compares, kind, colors }),
    [slots, compares, kind, colors],
  );
  const names = useLayerNames(drawing.layers);
  const total = totalOf(slots);
  return (
    <Card style={styles.card}>
      <View style={[layout.spread, styles.top]}>
        <View style={styles.range}>
          <Text variant="strong" testID="consumption-range">
            {wording.range(slots[0].month, slots.at(-1).month)}
          </Text>
          <Text variant="detail" figures testID="consumption-total">
            {total === null
              ? wording.total(total)
              : t('rangeTotal', { total: wording.amount(total) })}
          </Text>
        </View>
        {children}
      </View>
      <MonthExplorer meter={meter} slots={slots} drawing={drawing} wording={wording}>
        <Legend layers={drawing.layers} names={names} barColor={colors[kind]} />
        <SwitchRow
          testID="compare-toggle"
          label={t('compare')}
          value={compares}
          onChange={setCompares}
        />
      </MonthExplorer>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.m, paddingVertical: space.m, gap: space.s },
  top: { columnGap: 0 },
  range: { maxWidth: '100%' },
});
