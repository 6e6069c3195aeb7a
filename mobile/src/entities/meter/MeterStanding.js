import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Pill } from '../../shared/ui/Pill';
import { isActive } from './describe';
import { texts } from './texts';

/** Marks a contract that is someone else's, or has ended. */
export function MeterStanding({ meter, style }) {
  const t = useTexts(texts);
  const format = useFormat();
  const today = useToday();
  if (meter.role === 'guest') {
    return <Pill tone="info" label={`${t('followed')} • ${meter.holderName}`} style={style} />;
  }
  if (isActive(meter, today)) return null;
  return <Pill label={t('ended', { day: format.day(meter.contract.endDate) })} style={style} />;
}
