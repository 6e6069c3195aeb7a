import { yearOf } from '@utility-account/rules/calendar.js';
import { yearsOf } from '@utility-account/rules/consumption/years.js';
import { useMemo } from 'react';
import { AfterPaint } from '../../../shared/afterPaint';
import { useTexts } from '../../../shared/i18n/translate';
import { useToday } from '../../../shared/today';
import { useChartColors } from '../chartColors';
import { Figure } from '../Figure';
import { useWording } from '../wording';
import { Forecast } from './Forecast';
import { texts } from './texts';
import { YearsCard } from './YearsCard';
import { YearTotals } from './YearTotals';

/** The newest year against the same months of the one before. */
function LatestYear({ latest: { year, total, change, months, firstMonth, lastMonth }, wording }) {
  const t = useTexts(texts);
  const range = wording.range(firstMonth, lastMonth);
  const isRunning = year === yearOf(useToday());
  const comparison = () =>
    change.months < months
      ? wording.pairs(change)
      : t('against', { before: wording.amount(change.before), year: year - 1 });
  return (
    <Figure
      testID="year-summary"
      title={isRunning ? `${t('soFar')} • ${range}` : range}
      total={total}
      change={change}
      wording={wording}
      notes={[change && comparison()]}
    />
  );
}

export function Years({ meter, timeline }) {
  const wording = useWording(meter.unit);
  const colors = useChartColors();
  const years = useMemo(() => {
    const newestFirst = [colors[meter.kind], ...colors.earlierYears];
    return yearsOf(timeline).map((year, index, all) => ({
      ...year,
      color: newestFirst[all.length - 1 - index],
    }));
  }, [timeline, colors, meter.kind]);
  return (
    <>
      <LatestYear latest={years.at(-1)} wording={wording} />
      <YearsCard years={years} wording={wording} />
      <AfterPaint>
        <Forecast meter={meter} timeline={timeline} />
        <YearTotals years={years} wording={wording} />
      </AfterPaint>
    </>
  );
}
