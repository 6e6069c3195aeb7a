import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Note } from '../../shared/ui/Note';
import { texts } from './texts';

/** Says how far the supplier's records go, so that nobody pays twice. `through` may be null. */
export function PaymentsRecorded({ through }) {
  const t = useTexts(texts);
  const format = useFormat();
  const text = through ? t('recordedThrough', { day: format.day(through) }) : t('noneRecorded');
  return <Note testID="payments-recorded" text={text} />;
}
