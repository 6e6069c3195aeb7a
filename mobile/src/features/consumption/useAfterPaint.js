import { useEffect, useState } from 'react';
import { afterPaint } from '../../shared/afterPaint';

/** False until the first render is on screen. What cannot be seen or touched yet waits for it. */
export function useAfterPaint() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    afterPaint().then(() => setIsPainted(true));
  }, []);
  return isPainted;
}
