import { monthNumber } from '@utility-account/rules/calendar.js';
import { YEAR_MONTHS } from '@utility-account/rules/consumption/timeline.js';
import { monthName } from '@utility-account/rules/format.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../shared/i18n/language';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { Card } from '../../../shared/ui/Card';
import { DetailRow } from '../../../shared/ui/DetailRow';
import { Chart } from '../chart/Chart';
import { MonthStepper } from '../chart/MonthStepper';
import { useChosenSlot } from '../chart/useChosenSlot';
import { useChartColors } from '../chartColors';
import { drawYears } from './drawYears';
import { texts } from './texts';
import { YearChips } from './YearChips';

/** More than this many bars to a month get thin on a phone, so older years start unticked. */
const SHOWN_AT_FIRST = 3;

/** The years side by side from January to December, and the chosen month in each of them. */
export function YearsCard({ years, wording }) {
  const t = useTexts(texts);
  const language = useLanguage();
  const colors = useChartColors();
  const [shown, setShown] = useState(() => years.slice(-SHOWN_AT_FIRST).map(({ year }) => year));
  const drawing = useMemo(() => drawYears(years, shown, colors), [years, shown, colors]);
  const chosen = useChosenSlot(YEAR_MONTHS, monthNumber(years.at(-1).lastMonth) - 1);
  const slots = years.map((year) => year.slots[chosen.index]).reverse();
  const spoken = slots.map(({ month, entry }) => wording.entry(month, entry)).join('; ');
  return (
    <Card style={styles.card}>
      <Chart
        drawing={drawing}
        wording={wording}
        chosen={chosen}
        chosenText={spoken}
        label={t('chart')}
      />
      <YearChips years={years} shown={shown} onChange={setShown} />
      <MonthStepper title={monthName(chosen.index + 1, language)} chosen={chosen} />
      {slots.map(({ month, entry }) => (
        <DetailRow
          key={month.slice(0, 4)}
          testID="year-month"
          label={[wording.shortMonth(month), wording.quality(entry)].filter(Boolean).join(', ')}
          value={wording.value(entry)}
          tone={entry ? undefined : 'muted'}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.m, gap: space.xs } });
