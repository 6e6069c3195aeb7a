import { monthNumber, yearOf } from '@utility-account/rules/calendar.js';
import { monthName } from '@utility-account/rules/format.js';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useFormat } from '../../../shared/i18n/format';
import { themedStyles } from '../../../shared/theme/styles';
import { heightAt, PLOT_HEIGHT, share } from './geometry';

// Labels keep their size at large text settings, or they would overlap. All that they say is also
// in the text around the chart.

const LINE = 14;
const DIGIT_WIDTH = 6.4;
const GAP = 5;
const LABEL_WIDTH = 36;
const MOST_MONTH_LABELS = 8;

export const ValueLabels = memo(function ValueLabels({ axis, wording }) {
  const styles = useStyles();
  const labels = axis.ticks.map((tick) => wording.number(Math.abs(tick)));
  const longest = Math.max(...[wording.sign + ' ', ...labels].map(({ length }) => length));
  const at = (top) => [styles.label, styles.value, { top }];
  return (
    <View aria-hidden style={{ width: longest * DIGIT_WIDTH + GAP, height: PLOT_HEIGHT }}>
      <Text allowFontScaling={false} style={[at(-1.7 * LINE), styles.strong]}>
        {wording.sign}
      </Text>
      {axis.ticks.map((tick, index) => (
        <Text key={index} allowFontScaling={false} style={at(heightAt(axis, tick) - LINE / 2)}>
          {labels[index]}
        </Text>
      ))}
    </View>
  );
});

/** As many month names as fit, January among them, over each year when there are several. */
export const MonthLabels = memo(function MonthLabels({ months }) {
  const styles = useStyles();
  const { language } = useFormat();
  const every = Math.ceil(months.length / MOST_MONTH_LABELS);
  const years = months.map(yearOf);
  const named = years[0] === years.at(-1) ? [] : [...new Set(years)];
  const label = (text, slot, style) => (
    <Text
      key={`${text} ${slot}`}
      allowFontScaling={false}
      style={[styles.label, styles.month, { left: share(slot + 0.5, months.length) }, style]}
    >
      {text}
    </Text>
  );
  return (
    <View aria-hidden style={{ height: (named.length > 0 ? 2 : 1) * LINE + GAP }}>
      {months.map(
        (month, index) =>
          (monthNumber(month) - 1) % every === 0 &&
          label(monthName(monthNumber(month), language, { short: true }), index),
      )}
      {named.map((year) =>
        label(year, (years.indexOf(year) + years.lastIndexOf(year)) / 2, [
          styles.year,
          styles.strong,
        ]),
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  label: { position: 'absolute', fontSize: 11, lineHeight: LINE, color: colors.muted },
  value: { right: GAP, fontVariant: ['tabular-nums'] },
  month: { top: 3, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  year: { top: LINE + GAP },
  strong: { fontWeight: '600', color: colors.text },
}));
