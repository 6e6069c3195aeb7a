import { describeError } from '../api/errors';
import { useTexts } from '../i18n/translate';
import { useProfile } from '../profiles/hooks';
import { profileName } from '../profiles/store';
import { texts } from '../texts';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { useScrollUpOnLeaving } from '../ui/Page';
import { Text } from '../ui/Text';

/**
 * The end of a form: why the last try failed, the button, and whose name it is sent in. Pass
 * `anonymous` where it is not sent as the profile on screen. Children go inside the failure.
 */
export function Submit({ form, label, anonymous, children, ...props }) {
  const t = useTexts(texts);
  const profile = useProfile();
  useScrollUpOnLeaving();
  const { failure } = form;
  const isWorthRetrying = failure && failure.kind !== 'refused';
  return (
    <>
      {failure && (
        <Note tone="bad" testID="form-failure" text={describeError(failure)}>
          {children}
        </Note>
      )}
      <Button
        label={isWorthRetrying ? t('retry') : label}
        busy={form.isBusy}
        disabled={!form.canSubmit}
        onPress={form.submit}
        {...props}
      />
      {profile && !anonymous && (
        <Text variant="detail" center>
          {t('sendingAs', { name: profileName(profile) })}
        </Text>
      )}
    </>
  );
}
