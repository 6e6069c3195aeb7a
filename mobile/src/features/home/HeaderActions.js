import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { unreadCount } from '../../entities/message/reads';
import { useHome } from '../../entities/meter/hooks';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { IconButton } from '../../shared/ui/Button';
import { texts } from './texts';

export function HeaderActions() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const count = unreadCount(useHome().data?.unreadMessages, useProfile());
  return (
    <View style={styles.row}>
      <IconButton
        testID="open-messages"
        icon="mail-outline"
        badge={count}
        label={count ? t('unread', { count }) : t('messages')}
        onPress={() => navigation.navigate('Messages')}
      />
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
