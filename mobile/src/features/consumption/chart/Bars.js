import { useCallback, useState } from 'react';
import { Path } from 'react-native-svg';
import { MovingBars } from './MovingBars';
import { isDrawn, pathOf } from './shapes';

/**
 * Draws `layers`, each `{ name, shape, paint, boxes }`, as one path. When they change, the bars
 * move there. At rest they are plain paths, so drawing a chart needs no animation library.
 */
export function Bars({ layers }) {
  const [move, setMove] = useState({ number: 0, from: null, to: layers });
  const rest = useCallback(() => setMove((last) => ({ ...last, from: null })), []);
  if (move.to !== layers) setMove({ number: move.number + 1, from: move.to, to: layers });

  if (move.from)
    return <MovingBars key={move.number} from={move.from} to={move.to} onRest={rest} />;
  return layers
    .filter(isDrawn)
    .map(({ name, shape, paint, boxes }) => (
      <Path key={name} testID={`bars-${name}`} d={pathOf(shape, boxes)} {...paint} />
    ));
}
