import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterPaint } from '../../../shared/afterPaint';
import { useTexts } from '../../../shared/i18n/translate';
import { Chart } from '../chart/Chart';
import { useChosenSlot } from '../chart/useChosenSlot';
import { MonthPanel } from './MonthPanel';
import { texts } from './texts';

/** Each bar's month and value, for those who read the page rather than see it. */
const BarDescriptions = memo(function BarDescriptions({ slots, wording }) {
  return (
    <View style={styles.bars}>
      {slots.map(({ month, entry }) => (
        <View
          key={month}
          role="img"
          testID="consumption-bar"
          aria-label={wording.entry(month, entry)}
          style={styles.bar}
        />
      ))}
    </View>
  );
});

const latestWithData = (slots) => {
  const index = slots.map(({ entry }) => Boolean(entry)).lastIndexOf(true);
  return index < 0 ? slots.length - 1 : index;
};

/** The chart, then `children`, then the chosen month. A drag renders this and nothing above it. */
export function MonthExplorer({ meter, slots, drawing, wording, children }) {
  const t = useTexts(texts);
  const chosen = useChosenSlot(slots.length, latestWithData(slots));
  const slot = slots[chosen.index];
  const spoken = [
    wording.entry(slot.month, slot.entry),
    wording.entry(slot.earlierMonth, slot.earlier),
  ];
  return (
    <>
      <Chart
        drawing={drawing}
        wording={wording}
        chosen={chosen}
        chosenText={spoken.join('; ')}
        label={t('chart')}
      >
        <AfterPaint>
          <BarDescriptions slots={slots} wording={wording} />
        </AfterPaint>
      </Chart>
      {children}
      <AfterPaint>
        <MonthPanel meter={meter} slot={slot} wording={wording} chosen={chosen} />
      </AfterPaint>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, flexDirection: 'row' },
  bar: { flex: 1 },
});
