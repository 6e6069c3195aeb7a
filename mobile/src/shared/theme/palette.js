// Text and filled controls use the darker steps of each scale, to keep a contrast of 4.5.

const light = {
  page: '#ffffff',
  card: '#f8fafc',
  border: '#e5e5e5',
  fieldBorder: '#8391a5',
  text: '#1e293b',
  muted: '#64748b',
  accent: '#0369a1',
  onAccent: '#ffffff',
  bar: '#0284c7',
  /** A tone is text or an icon (`ink`) on its own pale `ground`. */
  tones: {
    info: { ink: '#0369a1', ground: '#e0f2fe' },
    good: { ink: '#15803d', ground: '#f0fdf4' },
    warning: { ink: '#b45309', ground: '#fffbeb' },
    bad: { ink: '#b91c1c', ground: '#fef2f2' },
    neutral: { ink: '#475569', ground: '#e9eef4' },
  },
};

const dark = {
  page: '#151718',
  card: '#1e2123',
  border: '#33383c',
  fieldBorder: '#6f777d',
  text: '#ecedee',
  muted: '#9ba1a6',
  accent: '#38bdf8',
  onAccent: '#082f49',
  bar: '#38bdf8',
  tones: {
    info: { ink: '#7dd3fc', ground: '#0c3349' },
    good: { ink: '#4ade80', ground: '#12301d' },
    warning: { ink: '#fbbf24', ground: '#38290b' },
    bad: { ink: '#fca5a5', ground: '#3d1717' },
    neutral: { ink: '#c3c8cc', ground: '#2b2f32' },
  },
};

export const palettes = { light, dark };

/** Grounds for white text, the same in both modes. */
export const solid = {
  ink: '#ffffff',
  blue: '#0369a1',
  green: '#15803d',
  amber: '#b45309',
  slate: '#475569',
  red: '#b91c1c',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  gradient: ['#0279b8', '#075985'],
};

export const profileColors = [
  '#0369a1',
  '#be185d',
  '#15803d',
  '#b45309',
  '#4338ca',
  '#0f766e',
  '#b91c1c',
  '#475569',
  '#4d7c0f',
  '#78350f',
];

export const space = { xs: 6, s: 8, m: 12, l: 16, page: 20, xl: 24 };
export const radius = { s: 6, field: 8, card: 12, l: 16, round: 999 };
export const TOUCH_TARGET = 48;
/** Text that does not scroll away grows only this much, or it would leave no room for the rest. */
export const PINNED_TEXT_SCALE = 1.4;
