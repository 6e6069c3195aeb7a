const OUTLINE = { strokeWidth: 0.8, vectorEffect: 'non-scaling-stroke' };

export const outlined = (fill, stroke) => ({ fill, stroke, ...OUTLINE });

/**
 * Layers that go over the bars: stripes on estimated months, and a pale dashed cover on partial
 * ones. `boxesWhere(quality)` gives the boxes of such months.
 */
export const qualityLayers = (boxesWhere, colors, stroke) => [
  {
    name: 'estimated',
    shape: 'stripes',
    paint: { fill: colors.ground },
    boxes: boxesWhere('estimated'),
  },
  {
    name: 'partial',
    shape: 'bar',
    paint: { ...outlined(colors.ground, stroke), fillOpacity: 0.8, strokeDasharray: '3 2' },
    boxes: boxesWhere('partial'),
  },
];
