import { useNavigation } from '@react-navigation/native';
import { readingSentOn } from '@utility-account/rules/readings.js';
import { useEffect } from 'react';
import { canChange } from '../../entities/meter/describe';
import { announce } from '../../shared/device/announce';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Button } from '../../shared/ui/Button';
import { Note } from '../../shared/ui/Note';
import { EmptyState } from '../../shared/ui/states';
import { useSendReading } from './hooks';
import { ReadingCard } from './ReadingCard';
import { ReadingForm } from './ReadingForm';
import { texts } from './texts';

function Confirmation({ title, meter, reading }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  useEffect(() => void announce(title), [title]);
  return (
    <>
      <EmptyState icon="checkmark" tone="good" title={title} detail={t('sentDetail')} />
      <ReadingCard meter={meter} reading={reading} />
      <Button label={t('done')} onPress={navigation.goBack} />
    </>
  );
}

/** The form, or the reading that today already has. */
export function NewReading({ meter, detail }) {
  const t = useTexts(texts);
  const today = useToday();
  const { data: sent, isPending, mutateAsync } = useSendReading();
  const earlier = !isPending && readingSentOn(detail.readings, today);

  if (sent) return <Confirmation title={t('sent')} meter={meter} reading={sent} />;
  if (!canChange(meter, today)) return <Note text={t('closed')} />;
  if (earlier) return <Confirmation title={t('sentEarlier')} meter={meter} reading={earlier} />;
  return <ReadingForm meter={meter} detail={detail} send={mutateAsync} />;
}
