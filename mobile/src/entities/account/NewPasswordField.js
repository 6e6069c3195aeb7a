import { PASSWORD_LENGTH, passwordLength } from '@utility-account/rules/passwords.js';
import { passwordProblem } from '@utility-account/rules/schemas/accounts.js';
import { View } from 'react-native';
import { useLanguage } from '../../shared/i18n/language';
import { useTexts } from '../../shared/i18n/translate';
import { radius } from '../../shared/theme/palette';
import { themedStyles, useColors } from '../../shared/theme/styles';
import { PasswordField } from './PasswordField';
import { texts } from './texts';

const { min, max } = PASSWORD_LENGTH;

/** A password being chosen, with guidance at each key. `person` is what is known of its owner. */
export function NewPasswordField({ form, person = {}, ...props }) {
  const t = useTexts(texts);
  const language = useLanguage();
  const styles = useStyles();
  const { tones } = useColors();
  const length = passwordLength(form.values.password);
  const problem = passwordProblem(form.values.password, person);

  function guidance() {
    if (length === 0) return t('guidance', { min });
    if (length < min) return t('missing', { count: min - length });
    return problem?.[language] ?? t('longEnough');
  }
  const tone = problem || form.errorOf('password') ? tones.warning : tones.good;

  return (
    <PasswordField
      form={form}
      label={t('newPassword')}
      hint={guidance()}
      autoComplete="new-password"
      passwordRules={`minlength: ${min}; maxlength: ${max};`}
      {...props}
    >
      <View aria-hidden style={styles.track}>
        <View style={{ flex: Math.min(length / min, 1), backgroundColor: tone.ink }} />
      </View>
    </PasswordField>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 4,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));
