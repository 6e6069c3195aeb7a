import { shortName } from '../../entities/profile/names';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { Heading } from '../../shared/ui/Heading';
import { Note } from '../../shared/ui/Note';
import { texts } from './texts';

export function Greeting({ user, meterCount }) {
  const t = useTexts(texts);
  const profile = useProfile() ?? { displayName: user.fullName };
  const context = [user.fullName, meterCount > 0 && t('meters', { count: meterCount })];
  return (
    <>
      <Heading
        title={t('hello', { name: shortName(profile) })}
        subtitle={context.filter(Boolean).join(' • ')}
      />
      {user.deletionRequestedAt && <Note tone="warning" text={t('deletionPending')} />}
    </>
  );
}
