import { yearOf } from '@utility-account/rules/calendar.js';
import { entriesIn } from '@utility-account/rules/consumption/figures.js';
import { allSlots } from '@utility-account/rules/consumption/timeline.js';
import { useAfterPaint } from '../../../shared/afterPaint';
import { useWording } from '../wording';
import { Export } from './Export';
import { YearTable } from './YearTable';

/** Columns line up when every figure has as many decimals as the most precise one. */
const decimalsOf = ({ quantity }) => String(quantity).split('.')[1]?.length ?? 0;

/** Every month of a meter, newest first, a card to a year. */
export function Table({ meter, timeline }) {
  const wording = useWording(meter.unit);
  const isPainted = useAfterPaint();
  const slots = allSlots(timeline);
  const decimals = Math.max(...entriesIn(slots).map(decimalsOf));
  const newestFirst = [...slots].reverse();
  const years = [...new Set(newestFirst.map(({ month }) => yearOf(month)))];
  return (
    <>
      <Export meter={meter} slots={slots} />
      {years.slice(0, isPainted ? undefined : 2).map((year) => (
        <YearTable
          key={year}
          year={year}
          decimals={decimals}
          slots={newestFirst.filter(({ month }) => yearOf(month) === year)}
          wording={wording}
        />
      ))}
    </>
  );
}
