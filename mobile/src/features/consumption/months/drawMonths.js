import { axisFor } from '@utility-account/rules/consumption/axis.js';
import { isSplit } from '@utility-account/rules/consumption/figures.js';
import { boxFor, PLOT_WIDTH } from '../chart/geometry';
import { outlined, qualityLayers } from '../chart/qualityLayers';

/** Shares of a slot's width. A compared bar narrows, to show the earlier one behind it. */
const BAR = 0.7;
const COMPARED_BAR = 0.46;
const EARLIER_BAR = 0.78;

/** The 24 slots as a drawing for `Chart`. */
export function drawMonths(slots, { compares, kind, colors }) {
  const used = ({ entry }) => entry?.quantity;
  const earlier = (slot) => (compares ? slot.earlier?.quantity : undefined);
  const exported = ({ entry }) => (entry?.exported ? -entry.exported : undefined);
  const axis = axisFor(
    [used, earlier, exported].flatMap((valueOf) => slots.map((slot) => valueOf(slot) ?? 0)),
  );

  const slotWidth = PLOT_WIDTH / slots.length;
  const boxes = (valueOf, width = compares ? COMPARED_BAR : BAR) =>
    slots.map((slot, index) =>
      boxFor(axis, (index + 0.5) * slotWidth, width * slotWidth, valueOf(slot)),
    );
  const usedWhere = (holds) =>
    boxes(({ entry }) => (entry && holds(entry) ? entry.quantity : undefined));
  const layer = (name, shape, fill, boxes) => ({ name, shape, paint: { fill }, boxes });

  const hasTariffs = slots.some(({ entry }) => isSplit(entry));
  const layers = [
    {
      name: 'earlier',
      shape: 'bar',
      paint: outlined(colors.earlier, colors.outline),
      boxes: boxes(earlier, EARLIER_BAR),
    },
    layer(
      'used',
      'bar',
      colors[kind],
      usedWhere((entry) => !hasTariffs || isSplit(entry)),
    ),
    layer(
      'low',
      'block',
      colors.low,
      boxes(({ entry }) => (isSplit(entry) && entry.low) || undefined),
    ),
    layer(
      'unsplit',
      'bar',
      colors.unsplit,
      usedWhere((entry) => hasTariffs && !isSplit(entry)),
    ),
    layer('exported', 'bar', colors.exported, boxes(exported)),
    ...qualityLayers(
      (quality) => usedWhere((entry) => entry.quality === quality),
      colors,
      colors[kind],
    ),
    layer(
      'noData',
      'dot',
      colors.outline,
      boxes(({ entry }) => (entry ? undefined : 0)),
    ),
  ];
  return { months: slots.map(({ month }) => month), axis, layers };
}
