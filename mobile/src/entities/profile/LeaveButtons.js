import { useState } from 'react';
import { useTexts } from '../../shared/i18n/translate';
import { removeProfile, signOut } from '../../shared/profiles/leave';
import { profileName } from '../../shared/profiles/store';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { texts } from './texts';

const ACTIONS = { signOut, remove: removeProfile };

/** Sign out and Remove profile, each behind a question. Both work offline. */
export function LeaveButtons({ profile, onLeave }) {
  const t = useTexts(texts);
  const [asked, setAsked] = useState(null);
  const confirm = () => {
    setAsked(null);
    onLeave?.();
    ACTIONS[asked](profile.userId);
  };
  return (
    <>
      {profile.status === 'signedIn' && (
        <Button
          testID="sign-out"
          variant="outlined"
          icon="log-out-outline"
          label={t('signOut')}
          onPress={() => setAsked('signOut')}
        />
      )}
      <Button
        testID="remove-profile"
        variant="outlined"
        danger
        icon="person-remove-outline"
        label={t('remove')}
        onPress={() => setAsked('remove')}
      />
      {asked && (
        <ConfirmDialog
          title={t(`${asked}Title`, { name: profileName(profile) })}
          detail={t(`${asked}Detail`)}
          confirmLabel={t(asked)}
          danger={asked === 'remove'}
          onConfirm={confirm}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}
