import { View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { radius, space } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

const STEPS = [1, 2, 3];

/** How far along Register, Verify and Link meter someone is. */
export function SignUpStep({ step }) {
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <View testID="sign-up-step" style={styles.column}>
      <View aria-hidden style={styles.bars}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.bar, each <= step && styles.reached]} />
        ))}
      </View>
      <Text variant="detail" center>
        {t('step', { step, steps: STEPS.length })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { gap: space.xs },
  bars: { flexDirection: 'row', gap: space.xs },
  bar: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.bar },
}));
