/** Resolves once the screen has been drawn. Work that only refreshes it waits for this. */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
