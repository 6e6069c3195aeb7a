const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_INTERVALS = 5;
const SMALLEST_STEP = 0.01;

const tidy = (value) => Number(value.toPrecision(12));

/** Round ticks that enclose every value and zero. `bottom` is negative for values below the axis. */
export function axisFor(values) {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, ...values) || (lowest < 0 ? 0 : 1);
  const roughStep = Math.max(SMALLEST_STEP, (highest - lowest) / MOST_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = ROUND_STEPS.map((round) => tidy(round * magnitude)).find((s) => s >= roughStep);

  const first = Math.floor(tidy(lowest / step));
  const last = Math.ceil(tidy(highest / step));
  const ticks = Array.from({ length: last - first + 1 }, (_, i) => tidy((first + i) * step));
  return { ticks, bottom: ticks[0], top: ticks.at(-1) };
}
