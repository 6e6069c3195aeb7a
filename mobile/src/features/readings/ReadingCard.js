import { RegisterValues } from '../../entities/reading/RegisterValues';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Note } from '../../shared/ui/Note';
import { StatusCard } from '../../shared/ui/StatusCard';
import { texts } from './texts';

const TONES = { submitted: 'info', accepted: 'good', rejected: 'bad' };

export function ReadingCard({ meter, reading }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { day, state, needsReview, rejectReason } = reading;
  return (
    <StatusCard testID="reading-row" title={format.day(day)} status={t(state)} tone={TONES[state]}>
      <RegisterValues meter={meter} values={reading} />
      {needsReview && state === 'submitted' && <Note tone="warning" text={t('flagged')} />}
      {rejectReason ? <Note tone="neutral" text={t('reason', { reason: rejectReason })} /> : null}
    </StatusCard>
  );
}
