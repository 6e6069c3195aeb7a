import { StyleSheet } from 'react-native';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { ConfirmButton } from '../../shared/ui/ConfirmButton';
import { ListRow } from '../../shared/ui/ListRow';
import { useRevoke } from './hooks';
import { texts } from './texts';

export function GuestRow({ meterId, guest: { id, email, state } }) {
  const t = useTexts(texts);
  const { mutate, isPending } = useRevoke(meterId);
  return (
    <ListRow
      testID="guest-row"
      icon={state === 'active' ? 'person-outline' : 'hourglass-outline'}
      title={email}
      detail={t(state)}
    >
      <ConfirmButton
        danger
        label={t('revoke')}
        aria-label={t('revokeWhom', { email })}
        busy={isPending}
        disabled={!useOnline()}
        question={{ title: t('revokeTitle'), detail: t('revokeDetail', { email }) }}
        onConfirm={() => mutate(id)}
        style={styles.revoke}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ revoke: { alignSelf: 'flex-start', marginTop: space.xs } });
