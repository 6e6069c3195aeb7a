import { useCallback, useMemo, useRef, useState } from 'react';
import { tick } from '../../../shared/device/haptics';

/** The chosen one of `count` slots. Choosing another ticks; choosing the same renders nothing. */
export function useChosenSlot(count, first) {
  const [index, setIndex] = useState(first);
  const latest = useRef(index);
  const choose = useCallback(
    (next) => {
      if (next === latest.current || next < 0 || next >= count) return;
      latest.current = next;
      tick();
      setIndex(next);
    },
    [count],
  );
  return useMemo(() => ({ index, count, choose }), [index, count, choose]);
}
