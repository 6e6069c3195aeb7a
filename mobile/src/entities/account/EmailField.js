import { suggestEmail } from '@utility-account/rules/emails.js';
import { normalizeEmail } from '@utility-account/rules/schemas/fields.js';
import { TextField } from '../../shared/form/TextField';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { texts } from './texts';

/** An address, with a likely slip offered for correction. Other props go to the TextField. */
export function EmailField({ form, name = 'email', children, ...props }) {
  const t = useTexts(texts);
  const email = suggestEmail(normalizeEmail(form.values[name]));
  return (
    <TextField
      form={form}
      name={name}
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    >
      {email && (
        <Button
          testID="email-suggestion"
          variant="link"
          label={t('didYouMean', { email })}
          onPress={() => form.setValue(name, email)}
        />
      )}
      {children}
    </TextField>
  );
}
