import { palettes } from '../../shared/theme/palette';
import { useColors } from '../../shared/theme/styles';

// Every bar, or its outline, keeps a contrast of 3 against a card.

const light = {
  electricity: palettes.light.bar,
  gas: '#d97706',
  low: '#0c4a6e',
  unsplit: '#64748b',
  exported: '#16a34a',
  earlier: '#e2e8f0',
  outline: palettes.light.fieldBorder,
  ground: palettes.light.card,
  earlierYears: ['#8391a5', '#1e293b', '#0d9488', '#4338ca', '#be185d'],
};

const dark = {
  electricity: palettes.dark.bar,
  gas: '#fbbf24',
  low: '#0a78b5',
  unsplit: '#9ba1a6',
  exported: '#4ade80',
  earlier: '#33383c',
  outline: '#8b9399',
  ground: palettes.dark.card,
  earlierYears: ['#79838a', '#ecedee', '#2dd4bf', '#a5b4fc', '#f472b6'],
};

export const useChartColors = () => (useColors() === palettes.dark ? dark : light);
