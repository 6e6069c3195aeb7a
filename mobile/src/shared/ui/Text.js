import { Text as NativeText } from 'react-native';
import { stylesByTone, themedStyles } from '../theme/styles';

const HEADING_LEVELS = { hero: 2, title: 2, section: 3 };

/**
 * `variant`: hero, title, section, strong, body, label, detail or caption. `tone` colours it as
 * one of the palette's tones, or 'muted'. `figures` gives digits equal widths.
 */
export function Text({ variant = 'body', tone, center, figures, style, ...props }) {
  const styles = useStyles();
  const level = !figures && HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      // Large type is readable already, and at twice its size a word would not fit the screen.
      maxFontSizeMultiplier={HEADING_LEVELS[variant] ? 1.4 : 2}
      style={[
        styles[variant],
        styles[tone],
        center && styles.center,
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ text, muted, tones }) => ({
  hero: { fontSize: 32, fontWeight: '700', color: text },
  title: { fontSize: 28, fontWeight: '700', color: text },
  section: { fontSize: 20, fontWeight: '700', color: text },
  strong: { fontSize: 16, fontWeight: '600', color: text },
  body: { fontSize: 16, lineHeight: 23, color: text },
  label: { fontSize: 14, fontWeight: '600', color: text },
  detail: { fontSize: 14, lineHeight: 20, color: muted },
  caption: { fontSize: 12, lineHeight: 16, color: muted },
  ...stylesByTone(tones, ({ ink }) => ({ color: ink })),
  muted: { color: muted },
  center: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
}));
