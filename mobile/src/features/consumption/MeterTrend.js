import { changeOf, totalOf } from '@utility-account/rules/consumption/figures.js';
import { lastSlots, YEAR_MONTHS } from '@utility-account/rules/consumption/timeline.js';
import { StyleSheet, View } from 'react-native';
import { AfterPaint } from '../../shared/afterPaint';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { Text } from '../../shared/ui/Text';
import { ChangeMark } from './ChangeMark';
import { useTimeline } from './hooks';
import { MiniBars } from './MiniBars';
import { texts } from './texts';
import { useWording } from './wording';

const HEIGHT = 36;

/** Two lines of this fit the fixed height. The meter's own screen says it at full size. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

function Trend({ meter }) {
  const t = useTexts(texts);
  const wording = useWording(meter.unit);
  const timeline = useTimeline(meter).data;
  if (!timeline) return null;
  if (timeline.entries.size === 0) {
    return (
      <Text variant="caption" {...ONE_LINE}>
        {t('empty')}
      </Text>
    );
  }
  const slots = lastSlots(timeline, YEAR_MONTHS);
  const change = changeOf(slots);
  return (
    <>
      <MiniBars slots={slots} kind={meter.kind} height={HEIGHT - space.xs} style={styles.bars} />
      <View style={styles.words}>
        {change ? (
          <ChangeMark change={change} wording={wording} {...ONE_LINE} />
        ) : (
          <Text variant="label" figures {...ONE_LINE}>
            {wording.total(totalOf(slots))}
          </Text>
        )}
        <Text variant="caption" {...ONE_LINE}>
          {change && change.months < YEAR_MONTHS
            ? t('overMonths', { count: change.months })
            : t('lastYearOfMonths')}
        </Text>
      </View>
    </>
  );
}

/** The last 12 months on a meter's card. Its height is fixed, so Home stays still as it loads. */
export function MeterTrend({ meter }) {
  return (
    <View testID="meter-trend" style={styles.trend}>
      <AfterPaint>
        <Trend meter={meter} />
      </AfterPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: {
    height: HEIGHT,
    marginTop: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  bars: { flex: 1, minWidth: 58 },
  words: { minWidth: 112, flexShrink: 1, alignItems: 'flex-end' },
});
