import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { useRevoke } from './hooks';
import { texts } from './texts';

export function GuestRow({ meterId, guest: { id, email, state } }) {
  const t = useTexts(texts);
  const [isAsked, setIsAsked] = useState(false);
  const { mutate, isPending } = useRevoke(meterId);
  return (
    <ListRow
      testID="guest-row"
      icon={state === 'active' ? 'person-outline' : 'hourglass-outline'}
      title={email}
      detail={t(state)}
    >
      <Button
        variant="outlined"
        danger
        label={t('revoke')}
        aria-label={t('revokeWhom', { email })}
        busy={isPending}
        disabled={!useOnline()}
        onPress={() => setIsAsked(true)}
        style={styles.revoke}
      />
      {isAsked && (
        <ConfirmDialog
          title={t('revokeTitle')}
          detail={t('revokeDetail', { email })}
          confirmLabel={t('revoke')}
          danger
          onConfirm={() => (setIsAsked(false), mutate(id))}
          onCancel={() => setIsAsked(false)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ revoke: { alignSelf: 'flex-start', marginTop: space.xs } });
