import { CODE_LENGTH } from '@utility-account/rules/schemas/accounts.js';
import { StyleSheet } from 'react-native';
import { TextField } from '../../shared/form/TextField';
import { useTexts } from '../../shared/i18n/translate';
import { texts } from './texts';

/** Takes the code out of whatever was pasted. Typing on after a whole code starts a new one. */
function codeIn(text, before) {
  const digits = text.replace(/\D/g, '');
  const isTypedOn = before.length === CODE_LENGTH && digits !== before && digits.startsWith(before);
  return (isTypedOn ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}

/** Six wide-spaced digits. `onComplete(code)` is called at the sixth. */
export function CodeField({ form, onComplete, ...props }) {
  const t = useTexts(texts);

  function take(text) {
    const code = codeIn(text, form.values.code);
    form.setValue('code', code);
    if (code.length === CODE_LENGTH && code !== form.values.code) onComplete(code);
  }

  return (
    <TextField
      testID="code"
      form={form}
      name="code"
      label={t('code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      maxFontSizeMultiplier={1.4}
      onChangeText={take}
      style={styles.digits}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  digits: {
    minHeight: 60,
    fontSize: 28,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
});
