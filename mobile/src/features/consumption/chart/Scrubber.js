import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { slotAt } from './geometry';

/** A drag is the chart's once it has gone this far sideways, and the page's if it goes up first. */
const SIDEWAYS = [-6, 6];
const UP_OR_DOWN = [-12, 12];

/** Lies over the plot, and tells which of `count` slots is tapped or dragged over. */
export const Scrubber = memo(function Scrubber({ count, onChoose }) {
  const [width, setWidth] = useState(0);
  const gesture = useMemo(() => {
    const choose = ({ x }) => width > 0 && onChoose(slotAt(x, width, count));
    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX(SIDEWAYS)
      .failOffsetY(UP_OR_DOWN)
      .onStart(choose)
      .onUpdate(choose);
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(UP_OR_DOWN[1])
      .onStart(choose);
    return Gesture.Race(drag, tap);
  }, [count, onChoose, width]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="chart-scrubber"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
