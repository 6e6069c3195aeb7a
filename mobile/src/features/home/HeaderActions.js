import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useHome } from '../../entities/meter/hooks';
import { HEADER_INSET } from '../../shared/device/header';
import { useTexts } from '../../shared/i18n/translate';
import { IconButton } from '../../shared/ui/Button';
import { texts } from './texts';

export function HeaderActions() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const count = useHome().data?.unreadMessages;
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginRight: HEADER_INSET } });
