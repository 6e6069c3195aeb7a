import { axisFor } from '@utility-account/rules/consumption/axis.js';
import { YEAR_MONTHS } from '@utility-account/rules/consumption/timeline.js';
import { boxFor, PLOT_WIDTH } from '../chart/geometry';
import { qualityLayers } from '../chart/qualityLayers';

const SLOT_WIDTH = PLOT_WIDTH / YEAR_MONTHS;
const GROUP_WIDTH = 0.78 * SLOT_WIDTH;
const GAP = 0.5;

/** The `shown` ones of `years`, side by side in each month, as a drawing for `Chart`. */
export function drawYears(years, shown, colors) {
  const axis = axisFor(
    years
      .filter(({ year }) => shown.includes(year))
      .flatMap(({ slots }) => slots.map(({ entry }) => entry?.quantity ?? 0)),
  );
  const pitch = GROUP_WIDTH / shown.length;

  const boxesOf = ({ year, slots }, quality) => {
    const place = shown.filter((other) => other < year).length + 0.5;
    const offset = (SLOT_WIDTH - GROUP_WIDTH) / 2 + place * pitch;
    return slots.map(({ entry }, index) => {
      const isDrawn = shown.includes(year) && (!quality || entry?.quality === quality);
      return boxFor(
        axis,
        index * SLOT_WIDTH + offset,
        pitch - GAP,
        isDrawn ? entry?.quantity : undefined,
      );
    });
  };
  const layers = years.flatMap((each) => [
    { name: each.year, shape: 'bar', paint: { fill: each.color }, boxes: boxesOf(each) },
    ...qualityLayers((quality) => boxesOf(each, quality), colors, each.color).map((layer) => ({
      ...layer,
      name: `${each.year}-${layer.name}`,
    })),
  ]);
  return { months: years.at(-1).slots.map(({ month }) => month), axis, layers };
}
