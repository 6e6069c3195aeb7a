import { radius } from '../theme/palette';
import { stylesByTone, themedStyles } from '../theme/styles';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', style }) {
  const styles = usePillStyles();
  return (
    <Text variant="caption" tone={tone} style={[styles.pill, styles[tone], style]}>
      {label}
    </Text>
  );
}

/** Each tone's name is the style of its ground and edge. */
export const usePillStyles = themedStyles(({ tones }) => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    fontWeight: '600',
  },
  ...stylesByTone(tones, ({ ink, ground }) => ({
    backgroundColor: ground,
    borderColor: `${ink}40`,
  })),
}));
