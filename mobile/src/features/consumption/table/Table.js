import { yearOf } from '@utility-account/rules/calendar.js';
import { entriesIn, totalOf } from '@utility-account/rules/consumption/figures.js';
import { allSlots } from '@utility-account/rules/consumption/timeline.js';
import { useTopFirst } from '../../../shared/afterPaint';
import { useWording } from '../wording';
import { Export } from './Export';
import { YearTable } from './YearTable';

const FIRST_ROWS = 8;

/** Columns line up when every figure has as many decimals as the most precise one. */
const decimalsOf = ({ quantity }) => String(quantity).split('.')[1]?.length ?? 0;

/** Every month of a meter, newest first, a card to a year. */
export function Table({ meter, timeline }) {
  const wording = useWording(meter.unit);
  const slots = allSlots(timeline);
  const decimals = Math.max(...entriesIn(slots).map(decimalsOf));
  const shown = useTopFirst([...slots].reverse(), FIRST_ROWS);
  const ofYear = (some, year) => some.filter(({ month }) => yearOf(month) === year);
  const years = [...new Set(shown.map(({ month }) => yearOf(month)))];
  return (
    <>
      <Export meter={meter} slots={slots} />
      {years.map((year) => (
        <YearTable
          key={year}
          year={year}
          decimals={decimals}
          total={totalOf(ofYear(slots, year))}
          slots={ofYear(shown, year)}
          wording={wording}
        />
      ))}
    </>
  );
}
