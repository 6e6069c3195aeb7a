import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { isDrawn, pathOf } from './shapes';

const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

const AnimatedPath = Animated.createAnimatedComponent(Path);

function MovingLayer({ layer: { shape, paint, boxes }, from, progress }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathOf(shape, boxes, from, progress.get()) }));
  return <AnimatedPath testID="moving-bars" animatedProps={animatedProps} {...paint} />;
}

/** Moves each layer from its namesake in `from`, or jumps there when motion is reduced. */
export function MovingBars({ from, to, onRest }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(
      withTiming(1, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onRest);
      }),
    );
  }, [progress, onRest]);

  return to.map((layer) => {
    const start = from.find(({ name }) => name === layer.name) ?? layer;
    if (!isDrawn(layer) && !isDrawn(start)) return null;
    return <MovingLayer key={layer.name} layer={layer} from={start.boxes} progress={progress} />;
  });
}
