import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../shared/api/online';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { Note } from '../../shared/ui/Note';
import { Pill } from '../../shared/ui/Pill';
import { QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { useEndSession, useSessions } from './hooks';
import { texts } from './texts';

function DeviceRow({ session }) {
  const t = useTexts(texts);
  const format = useFormat();
  const isOnline = useOnline();
  const { mutate, isPending } = useEndSession();
  const device = session.device || t('unknownDevice');
  return (
    <ListRow
      testID="device-row"
      icon="phone-portrait-outline"
      title={device}
      detail={t('since', { moment: format.moment(session.createdAt) })}
    >
      {session.current ? (
        <Pill tone="good" label={t('thisDevice')} style={styles.below} />
      ) : (
        <>
          <Text variant="detail">{t('lastUsed', { day: format.dayOf(session.lastUsedAt) })}</Text>
          <Button
            testID="end-session"
            variant="outlined"
            danger
            label={t('signOut')}
            aria-label={t('signOutOf', { device })}
            busy={isPending}
            disabled={!isOnline}
            onPress={() => mutate(session.id)}
            style={styles.below}
          />
        </>
      )}
    </ListRow>
  );
}

export function DeviceList() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <QueryView query={useSessions()}>
      {(sessions) => (
        <>
          {sessions.map((session) => (
            <DeviceRow key={session.id} session={session} />
          ))}
          {sessions.length > 1 && (
            <Note text={t('notYours')}>
              <Button
                variant="link"
                label={t('changePassword')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            </Note>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ below: { alignSelf: 'flex-start', marginTop: space.xs } });
