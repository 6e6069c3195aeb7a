import {
  CHART_MONTHS,
  inEuros,
  lastSlots,
  YEAR_MONTHS,
} from '@utility-account/rules/consumption/timeline.js';
import { unitSign } from '@utility-account/rules/format.js';
import { useMemo, useState } from 'react';
import { AfterPaint } from '../../../shared/afterPaint';
import { useTexts } from '../../../shared/i18n/translate';
import { Segments } from '../../../shared/ui/Segments';
import { EUROS, useWording } from '../wording';
import { Forecast } from '../years/Forecast';
import { Headline } from './Headline';
import { MonthsCard } from './MonthsCard';
import { MoreLinks } from './MoreLinks';
import { Records } from './Records';
import { texts } from './texts';

/** The Consumption tab's content: 24 months in the meter's unit or, where published, in euros. */
export function Months({ meter, timeline }) {
  const t = useTexts(texts);
  const slotsByUnit = useMemo(
    () => ({
      [meter.unit]: lastSlots(timeline, CHART_MONTHS),
      [EUROS]: lastSlots(inEuros(timeline), CHART_MONTHS),
    }),
    [meter.unit, timeline],
  );
  const hasCost = slotsByUnit[EUROS].some(({ entry }) => entry);
  const [wanted, setWanted] = useState(meter.unit);
  const unit = hasCost ? wanted : meter.unit;
  const slots = slotsByUnit[unit];
  const wording = useWording(unit);

  const units = [
    { value: meter.unit, label: unitSign(meter.unit), testID: 'show-quantity' },
    { value: EUROS, label: '€', testID: 'show-cost' },
  ];
  return (
    <>
      <Headline meter={meter} slots={slots.slice(-YEAR_MONTHS)} wording={wording} />
      <MonthsCard meter={meter} slots={slots} wording={wording}>
        {hasCost && (
          <Segments label={t('measure')} options={units} value={unit} onChange={setWanted} />
        )}
      </MonthsCard>
      <AfterPaint>
        <Records slots={slots} wording={wording} />
        <Forecast meter={meter} timeline={timeline} />
        <MoreLinks meterId={meter.id} />
      </AfterPaint>
    </>
  );
}
