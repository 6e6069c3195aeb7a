import { useHome } from '../../entities/meter/hooks';
import { useOnline } from '../../shared/api/online';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { ConfirmButton } from '../../shared/ui/ConfirmButton';
import { Note } from '../../shared/ui/Note';
import { Text } from '../../shared/ui/Text';
import { useRequestDeletion } from './hooks';
import { texts } from './texts';

function RequestButton({ name }) {
  const t = useTexts(texts);
  const { mutate, isPending } = useRequestDeletion();
  return (
    <ConfirmButton
      testID="request-deletion"
      danger
      icon="trash-outline"
      label={t('requestDeletion')}
      busy={isPending}
      disabled={!useOnline()}
      question={{ title: t('deletionTitle', { name }), detail: t('deletionWarning') }}
      onConfirm={mutate}
    />
  );
}

export function DeletionCard() {
  const t = useTexts(texts);
  const format = useFormat();
  const user = useHome().data?.user;
  if (!user) return null;

  const day = user.deletionRequestedAt && format.dayOf(user.deletionRequestedAt);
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
