import { yearOf } from '@utility-account/rules/calendar.js';
import { allSlots } from '@utility-account/rules/consumption/timeline.js';
import { useAfterPaint } from '../useAfterPaint';
import { useWording } from '../wording';
import { Export } from './Export';
import { YearTable } from './YearTable';

/** Every month of a meter, newest first, a card to a year. */
export function Table({ meter, timeline }) {
  const wording = useWording(meter.unit);
  const isPainted = useAfterPaint();
  const slots = allSlots(timeline);
  const newestFirst = [...slots].reverse();
  const years = [...new Set(newestFirst.map(({ month }) => yearOf(month)))];
  return (
    <>
      <Export meter={meter} slots={slots} />
      {years.slice(0, isPainted ? undefined : 2).map((year) => (
        <YearTable
          key={year}
          year={year}
          slots={newestFirst.filter(({ month }) => yearOf(month) === year)}
          wording={wording}
        />
      ))}
    </>
  );
}
