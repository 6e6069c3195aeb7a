import {
  changeOf,
  dailyAverage,
  isSplit,
  lowTariffShare,
} from '@utility-account/rules/consumption/figures.js';
import { memo } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { themedStyles } from '../../../shared/theme/styles';
import { DetailRow } from '../../../shared/ui/DetailRow';
import { Text } from '../../../shared/ui/Text';
import { ChangeMark } from '../ChangeMark';
import { MonthStepper } from '../chart/MonthStepper';
import { texts as common } from '../texts';
import { BillLink } from './BillLink';
import { texts } from './texts';

function MonthValue({ month, entry, wording, muted, testID }) {
  const styles = useStyles();
  const quality = wording.quality(entry);
  return (
    <View accessible testID={testID} style={styles.value}>
      <Text variant="detail">{wording.month(month)}</Text>
      <Text variant="section" figures tone={muted || !entry ? 'muted' : undefined}>
        {wording.value(entry)}
      </Text>
      {quality && (
        <Text variant="caption" tone="warning">
          {quality}
        </Text>
      )}
    </View>
  );
}

function Details({ entry, wording }) {
  const t = useTexts(texts);
  const tCommon = useTexts(common);
  const daily = dailyAverage(entry);
  const lowShare = lowTariffShare([entry]);
  const shareNote = lowShare === null ? '' : ` (${wording.percent(lowShare)})`;
  return (
    <>
      {daily !== null && <DetailRow label={t('daily')} value={wording.average(daily)} />}
      {isSplit(entry) && <DetailRow label={tCommon('high')} value={wording.amount(entry.high)} />}
      {isSplit(entry) && (
        <DetailRow label={tCommon('low')} value={wording.amount(entry.low) + shareNote} />
      )}
      {entry.exported !== undefined && (
        <DetailRow label={tCommon('exported')} value={wording.amount(entry.exported)} />
      )}
    </>
  );
}

/** The chosen month beside the same month a year earlier, each under its own date. */
export const MonthPanel = memo(function MonthPanel({ meter, slot, wording, chosen }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { month, entry, earlierMonth, earlier } = slot;
  const change = changeOf([slot]);
  const isPartial = [entry, earlier].some((each) => each?.quality === 'partial');
  return (
    <View testID="chosen-month" style={styles.panel}>
      <MonthStepper title={wording.month(month)} chosen={chosen} />
      <View style={styles.values}>
        <MonthValue testID="chosen-value" month={month} entry={entry} wording={wording} />
        <MonthValue
          testID="earlier-value"
          month={earlierMonth}
          entry={earlier}
          wording={wording}
          muted
        />
      </View>
      {change && (
        <View style={styles.change}>
          <ChangeMark filled inFull change={change} wording={wording} />
        </View>
      )}
      {entry && <Details entry={entry} wording={wording} />}
      {isPartial && <Text variant="detail">{t('partialNote')}</Text>}
      <BillLink meter={meter} month={month} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.s, borderTopWidth: 1, borderTopColor: colors.border },
  change: { alignItems: 'center' },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  value: {
    flexGrow: 1,
    minWidth: '45%',
    padding: space.s + 2,
    borderRadius: space.s,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
