// The plot is drawn at this size and stretched to the screen's width, so it needs no measuring.
export const PLOT_WIDTH = 288;
export const PLOT_HEIGHT = 176;

/** Room for half a line above the top tick and below the bottom one. */
const INSET = 1;

/** A month of 0, or one dwarfed by another, still shows. */
const LEAST_BAR = 2;

export const heightAt = ({ bottom, top }, value) =>
  INSET + ((top - value) / (top - bottom)) * (PLOT_HEIGHT - 2 * INSET);

/** A bar's `[left, right, base, tip]`, from the zero line. Without a value it has no height. */
export function boxFor(axis, centre, width, value) {
  const base = heightAt(axis, 0);
  const direction = value < 0 ? 1 : -1;
  const length =
    value === undefined ? 0 : Math.max(LEAST_BAR, Math.abs(heightAt(axis, value) - base));
  return [centre - width / 2, centre + width / 2, base, base + direction * length];
}

/** The slot at a distance from the plot's left edge. Beyond an edge, it is the outermost one. */
export const slotAt = (x, width, count) =>
  Math.min(count - 1, Math.max(0, Math.floor((x / width) * count)));

export const share = (part, whole) => `${(part / whole) * 100}%`;
