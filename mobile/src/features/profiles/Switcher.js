import { useNavigation } from '@react-navigation/native';
import { useTopFirst } from '../../shared/afterPaint';
import { useTexts } from '../../shared/i18n/translate';
import { useProfiles } from '../../shared/profiles/hooks';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { Text } from '../../shared/ui/Text';
import { ProfileRow } from './ProfileRow';
import { texts } from './texts';

const FIRST_ROWS = 4;

export function Switcher({ isLinkOrphaned }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const profiles = useTopFirst(useProfiles(), FIRST_ROWS);
  return (
    <>
      {isLinkOrphaned && <Note tone="warning" text={t('orphanedLink')} />}
      {profiles.map((profile) => (
        <ProfileRow key={profile.userId} profile={profile} />
      ))}
      <Button
        testID="add-profile"
        icon="add"
        label={t('add')}
        onPress={() => navigation.push('SignIn')}
      />
      <Text variant="detail" center>
        {t('addDetail')}
      </Text>
    </>
  );
}
