import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { unreadCount } from '../../entities/message/reads';
import { Avatar } from '../../entities/profile/Avatar';
import { DiscardDialog } from '../../shared/form/LeaveGuard';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { switchProfile } from '../../shared/profiles/enter';
import { useStage, useSummary } from '../../shared/profiles/hooks';
import { profileName } from '../../shared/profiles/store';
import { space, TOUCH_TARGET } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';
import { IconButton } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { Pill } from '../../shared/ui/Pill';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

function Standing({ profile }) {
  const t = useTexts(texts);
  const format = useFormat();
  const summary = useSummary(profile.userId);
  if (profile.status !== 'signedIn') {
    return (
      <Text variant="label" tone="warning">
        {t('signInAgain')}
      </Text>
    );
  }
  if (!summary) return null;
  const { dueCents } = summary;
  const unreadMessages = unreadCount(summary.unreadMessages, profile);
  return (
    <>
      <Text variant="label" figures tone={dueCents > 0 ? undefined : 'good'}>
        {dueCents > 0 ? t('due', { amount: format.money(dueCents) }) : t('nothingDue')}
      </Text>
      {unreadMessages > 0 && (
        <Text variant="detail" tone="info">
          {t('unread', { count: unreadMessages })}
        </Text>
      )}
    </>
  );
}

export function ProfileRow({ profile }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId, email, status, nickname, displayName, maskedOib } = profile;
  const stage = useStage();
  const isCurrent = stage.userId === userId;
  const [isAsking, setIsAsking] = useState(false);

  function choose() {
    if (isCurrent) navigation.popTo('Home');
    else if (status !== 'signedIn') navigation.navigate('SignIn', { email });
    else if (stage.drafts.size > 0) setIsAsking(true);
    else switchProfile(userId);
  }

  return (
    <View style={styles.place}>
      <ListRow
        testID="profile-row"
        leading={<Avatar profile={profile} />}
        title={profileName(profile)}
        detail={[nickname && displayName, `OIB ${maskedOib}`].filter(Boolean).join('\n')}
        trailing={null}
        onPress={choose}
        style={[styles.row, isCurrent && styles.current]}
      >
        <Standing profile={profile} />
        {isCurrent && <Pill tone="info" label={`✓ ${t('current')}`} style={styles.mark} />}
      </ListRow>
      <View style={styles.manage}>
        <IconButton
          testID="manage-profile"
          icon="ellipsis-vertical"
          label={t('manage', { name: profileName(profile) })}
          onPress={() => navigation.navigate('ManageProfile', { userId })}
        />
      </View>
      {isAsking && (
        <DiscardDialog onDiscard={() => switchProfile(userId)} onKeep={() => setIsAsking(false)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { justifyContent: 'center' },
  row: { paddingRight: TOUCH_TARGET },
  current: { borderColor: colors.accent },
  mark: { alignSelf: 'flex-start', marginTop: space.xs },
  manage: { position: 'absolute', right: 0 },
}));
