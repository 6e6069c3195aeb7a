import { useState } from 'react';
import { TextField } from '../../shared/form/TextField';
import { useTexts } from '../../shared/i18n/translate';
import { IconButton } from '../../shared/ui/Button';
import { texts } from './texts';

/** A password with a button that shows it. Other props go to the TextField. */
export function PasswordField(props) {
  const t = useTexts(texts);
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          testID="show-password"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'hide' : 'show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
