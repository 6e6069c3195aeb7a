import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { AfterPaint } from '../../../shared/afterPaint';
import { space } from '../../../shared/theme/palette';
import { themedStyles } from '../../../shared/theme/styles';
import { MonthLabels, ValueLabels } from './labels';
import { Plot } from './Plot';
import { PLOT_HEIGHT, share } from './geometry';
import { Scrubber } from './Scrubber';

const POINTER = 6;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Where a screen reader's action or a key leads. */
const destinations = ({ index, count }) => ({
  increment: index + 1,
  decrement: index - 1,
  ArrowRight: index + 1,
  ArrowUp: index + 1,
  ArrowLeft: index - 1,
  ArrowDown: index - 1,
  Home: 0,
  End: count - 1,
});

/**
 * A `drawing` (`{ months, axis, layers }`) with its labels, as a slider over its months.
 * `chosen` is from `useChosenSlot`, and `chosenText` is what a screen reader says of it.
 */
export function Chart({ drawing, wording, chosen, chosenText, label, children }) {
  const styles = useStyles();
  // Bars start their move from where they are, so the tap's own frame need not wait for them.
  const plotted = useDeferredValue(drawing);
  const { index, count, choose } = chosen;
  const obey = (command, event) => {
    const destination = destinations(chosen)[command];
    if (destination === undefined) return;
    event.preventDefault?.();
    choose(destination);
  };
  return (
    <View style={styles.chart}>
      <ValueLabels axis={drawing.axis} wording={wording} />
      <View style={styles.plot}>
        {children}
        <View
          testID="consumption-chart"
          accessible
          focusable
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={index + 1}
          aria-valuetext={chosenText}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={(event) => obey(event.nativeEvent.actionName, event)}
          onKeyDown={(event) => obey(event.nativeEvent.key, event)}
        >
          <View style={[styles.cursor, { left: share(index, count), width: share(1, count) }]}>
            <View style={styles.pointer} />
            <View style={styles.plumb} />
          </View>
          <Plot {...plotted} />
          <MonthLabels months={drawing.months} />
          <AfterPaint>
            <Scrubber count={count} onChoose={choose} />
          </AfterPaint>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', paddingTop: space.page },
  plot: { flex: 1 },
  // A line, since a band behind the bar could be taken for the year-earlier one.
  cursor: {
    position: 'absolute',
    zIndex: -1,
    top: -POINTER,
    height: PLOT_HEIGHT + POINTER,
    alignItems: 'center',
  },
  plumb: { flex: 1, width: 1, backgroundColor: colors.text },
  pointer: {
    borderTopWidth: POINTER,
    borderLeftWidth: POINTER,
    borderRightWidth: POINTER,
    borderTopColor: colors.text,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
}));
