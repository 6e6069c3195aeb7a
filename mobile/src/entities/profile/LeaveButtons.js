import { useTexts } from '../../shared/i18n/translate';
import { removeProfile, signOut } from '../../shared/profiles/leave';
import { profileName } from '../../shared/profiles/store';
import { ConfirmButton } from '../../shared/ui/ConfirmButton';
import { texts } from './texts';

/** Sign out and Remove profile, each behind a question. Both work offline. */
export function LeaveButtons({ profile, onLeave }) {
  const t = useTexts(texts);
  const way = (name, leave) => ({
    label: t(name),
    question: {
      title: t(`${name}Title`, { name: profileName(profile) }),
      detail: t(`${name}Detail`),
    },
    onConfirm() {
      onLeave?.();
      leave(profile.userId);
    },
  });
  return (
    <>
      {profile.status === 'signedIn' && (
        <ConfirmButton testID="sign-out" icon="log-out-outline" {...way('signOut', signOut)} />
      )}
      <ConfirmButton
        testID="remove-profile"
        danger
        icon="person-remove-outline"
        {...way('remove', removeProfile)}
      />
    </>
  );
}
