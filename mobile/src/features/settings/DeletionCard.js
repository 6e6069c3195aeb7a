import { zagrebDay } from '@utility-account/rules/calendar.js';
import { useState } from 'react';
import { useHome } from '../../entities/meter/hooks';
import { useOnline } from '../../shared/api/online';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { Note } from '../../shared/ui/Note';
import { Text } from '../../shared/ui/Text';
import { useRequestDeletion } from './hooks';
import { texts } from './texts';

function RequestButton({ name }) {
  const t = useTexts(texts);
  const [isAsked, setIsAsked] = useState(false);
  const { mutate, isPending } = useRequestDeletion();
  return (
    <>
      <Button
        testID="request-deletion"
        variant="outlined"
        danger
        icon="trash-outline"
        label={t('requestDeletion')}
        busy={isPending}
        disabled={!useOnline()}
        onPress={() => setIsAsked(true)}
      />
      {isAsked && (
        <ConfirmDialog
          title={t('deletionTitle', { name })}
          detail={t('deletionWarning')}
          confirmLabel={t('requestDeletion')}
          danger
          onConfirm={() => (setIsAsked(false), mutate())}
          onCancel={() => setIsAsked(false)}
        />
      )}
    </>
  );
}

export function DeletionCard() {
  const t = useTexts(texts);
  const format = useFormat();
  const user = useHome().data?.user;
  if (!user) return null;

  const day = user.deletionRequestedAt && format.day(zagrebDay(user.deletionRequestedAt));
  return (
    <Card title={t('yourData')}>
      <Text variant="detail">{t('deletionDetail')}</Text>
      {day ? (
        <Note tone="warning" testID="deletion-pending" text={t('deletionPending', { day })} />
      ) : (
        <RequestButton name={user.fullName} />
      )}
    </Card>
  );
}
