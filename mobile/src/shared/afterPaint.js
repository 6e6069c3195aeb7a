import { useEffect, useState } from 'react';

/** Resolves once the screen has been drawn. Work that only refreshes it waits for this. */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** False until the first render is on screen. What cannot be seen or touched yet waits for it. */
export function useAfterPaint() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => void afterPaint().then(() => setIsPainted(true)), []);
  return isPainted;
}
