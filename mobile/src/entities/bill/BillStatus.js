import { billStatus, isCredit } from '@utility-account/rules/bills.js';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Pill } from '../../shared/ui/Pill';
import { texts } from './texts';

const TONES = { paid: 'good', credit: 'good', partial: 'warning', unpaid: 'info', overdue: 'bad' };

/** Worked out from today, since the status that the server sent may be weeks old. */
export function BillStatus({ bill }) {
  const t = useTexts(texts);
  const today = useToday();
  const status = isCredit(bill) ? 'credit' : billStatus(bill, today);
  return <Pill tone={TONES[status]} label={t(status)} />;
}
