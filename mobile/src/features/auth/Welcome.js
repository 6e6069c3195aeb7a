import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { chooseLanguage, useLanguage } from '../../shared/i18n/language';
import { useTexts } from '../../shared/i18n/translate';
import { useProfiles } from '../../shared/profiles/hooks';
import { profileName } from '../../shared/profiles/store';
import { space } from '../../shared/theme/palette';
import { Button } from '../../shared/ui/Button';
import { Heading } from '../../shared/ui/Heading';
import { RoundIcon } from '../../shared/ui/Icon';
import { texts } from './signInTexts';

/** Says why Sign in is showing: a first visit, a stored profile's return, or one more profile. */
export function Welcome({ email }) {
  const t = useTexts(texts);
  const profiles = useProfiles();
  const returning = profiles.find((profile) => profile.email === email);

  if (returning) {
    const name = profileName(returning);
    const subtitle = returning.status === 'expired' ? t('expired', { name }) : name;
    return <Heading title={t('again')} subtitle={subtitle} />;
  }
  if (profiles.length > 0) return <Heading title={t('add')} subtitle={t('addDetail')} />;
  return (
    <>
      <View style={styles.icons}>
        <RoundIcon name="flash" size={56} />
        <RoundIcon name="flame" tone="warning" size={56} />
      </View>
      <Heading large title="Utility Account" subtitle={t('welcome')} />
    </>
  );
}

/** Back to the stored profiles. With none, Settings is out of reach, so this offers its language. */
export function WayOut() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const language = useLanguage();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0].key === key);
  const hasProfiles = useProfiles().length > 0;

  if (!hasProfiles) {
    return (
      <Button
        testID="other-language"
        variant="link"
        icon="language"
        label={t('otherLanguage')}
        onPress={() => chooseLanguage(language === 'hr' ? 'en' : 'hr')}
      />
    );
  }
  if (!isFirstScreen) {
    return (
      <Button
        testID="sign-in-cancel"
        variant="link"
        label={t('cancel')}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      testID="switch-profile"
      variant="link"
      icon="people-outline"
      label={t('switchProfile')}
      onPress={() => navigation.navigate('Profiles')}
    />
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', justifyContent: 'center', gap: space.s },
});
