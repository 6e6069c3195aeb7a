import { useEffect, useState } from 'react';

/** Resolves once the screen has been drawn. Work that only refreshes it waits for this. */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * False until the first render is on screen. This must not be a transition: FlashList changes its
 * own state as it renders, and would throw if a tap interrupted that.
 */
export function useAfterPaint() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => void afterPaint().then(() => setIsPainted(true)), []);
  return isPainted;
}

/** For what cannot be seen or touched yet: it follows the rest of the screen by a frame. */
export const AfterPaint = ({ children }) => useAfterPaint() && children;

/** The first `count` of `items` until they are on screen, and then all. */
export const useTopFirst = (items, count) => (useAfterPaint() ? items : items.slice(0, count));
