import { useNavigation } from '@react-navigation/native';
import { canChange } from '../../entities/meter/describe';
import { useMeterDetail } from '../../entities/meter/hooks';
import { useOnline } from '../../shared/api/online';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Button } from '../../shared/ui/Button';
import { FetchButton } from '../../shared/ui/FetchButton';
import { List } from '../../shared/ui/List';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { useReadingHistory } from './hooks';
import { ReadingCard } from './ReadingCard';
import { texts } from './texts';

function SubmitButton({ meter }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <Button
      testID="submit-reading"
      icon="speedometer-outline"
      label={t('submitReading')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('SubmitReading', { meterId: meter.id })}
    />
  );
}

function History({ meter, detail }) {
  const t = useTexts(texts);
  const canSubmit = canChange(meter, useToday());
  const { readings, older } = useReadingHistory(meter.id, detail.readings);
  const showOlder = (
    <FetchButton
      label={t('showOlder')}
      busy={older.isFetching}
      error={older.error}
      onPress={older.refetch}
    />
  );
  return (
    <List
      data={readings}
      renderItem={({ item }) => <ReadingCard meter={meter} reading={item} />}
      header={canSubmit && <SubmitButton meter={meter} />}
      footer={detail.hasOlderReadings && !older.data && showOlder}
      empty={
        <EmptyState
          icon="speedometer-outline"
          title={t('none')}
          detail={canSubmit && t('noneDetail')}
        />
      }
    />
  );
}

export function ReadingsTab({ meter }) {
  return (
    <QueryView query={useMeterDetail(meter.id)}>
      {(detail) => <History meter={meter} detail={detail} />}
    </QueryView>
  );
}
