import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { profileName } from '../../shared/profiles/store';
import { space, TOUCH_TARGET } from '../../shared/theme/palette';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { Avatar } from './Avatar';
import { shortName } from './names';
import { texts } from './texts';

/** Shows in a header whose account this is, and opens the switcher. */
export function ProfileButton({ withName }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Touchable
      testID={isFocused ? 'profile-button' : undefined}
      aria-label={t('switchFrom', { name: profileName(profile) })}
      onPress={() => navigation.navigate('Profiles')}
      style={styles.button}
    >
      <Avatar profile={profile} size={36} />
      {withName && (
        <>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            {shortName(profile)}
          </Text>
          <Icon name="chevron-down" size={16} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { maxWidth: 110 },
});
