import { monthNumber } from '@utility-account/rules/calendar.js';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../shared/theme/styles';
import { Bars } from './Bars';
import { heightAt, PLOT_HEIGHT, PLOT_WIDTH } from './geometry';

/** The grid, with a line before each January, and the bars on it. */
export const Plot = memo(function Plot({ months, axis, layers }) {
  const colors = useColors();
  const across = (tick) => `M0 ${heightAt(axis, tick)}H${PLOT_WIDTH}`;
  const newYears = months.map((month, index) =>
    index > 0 && monthNumber(month) === 1
      ? `M${(index * PLOT_WIDTH) / months.length} 0V${PLOT_HEIGHT}`
      : '',
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height={PLOT_HEIGHT}
      viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={[...axis.ticks.map(across), ...newYears].join('')} stroke={colors.border} />
      <Bars layers={layers} />
      <Path d={across(0)} stroke={colors.fieldBorder} />
    </Svg>
  );
});
