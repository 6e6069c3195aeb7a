import { useEffect, useState } from 'react';

/** False until the first render is on screen. What cannot be seen or touched yet waits for it. */
export function useAfterPaint() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setIsPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPainted;
}
