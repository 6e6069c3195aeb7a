import { monthNumber } from '@utility-account/rules/calendar.js';
import { changeOf, isSplit } from '@utility-account/rules/consumption/figures.js';
import { monthName } from '@utility-account/rules/format.js';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n/format';
import { useTexts } from '../../../shared/i18n/translate';
import { layout } from '../../../shared/theme/layout';
import { space } from '../../../shared/theme/palette';
import { themedStyles } from '../../../shared/theme/styles';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { lookOf } from '../ChangeMark';
import { texts as common } from '../texts';
import { texts } from './texts';

const NOTHING = '–';

/** What else the supplier published of a month. */
function useRemarks(entry, wording) {
  const t = useTexts(common);
  const format = useFormat();
  if (!entry) return t('noData');
  return [
    wording.quality(entry),
    isSplit(entry) && `${t('high')} ${wording.number(entry.high)}`,
    isSplit(entry) && `${t('low')} ${wording.number(entry.low)}`,
    entry.exported !== undefined && `${t('exported')} ${wording.number(entry.exported)}`,
    entry.costCents !== undefined && format.money(entry.costCents),
  ]
    .filter(Boolean)
    .join(' • ');
}

function MonthRow({ slot, decimals, wording }) {
  const styles = useStyles();
  const format = useFormat();
  const change = changeOf([slot]);
  const remarks = useRemarks(slot.entry, wording);
  const number = (entry) =>
    entry ? format.number(entry.quantity, { decimals, fixed: true }) : NOTHING;
  return (
    <View role="row" accessible testID="table-row" style={styles.row}>
      <Text role="rowheader" variant="label" style={styles.first}>
        {monthName(monthNumber(slot.month), format.language, { short: true })}
      </Text>
      <Text role="cell" variant="label" figures style={styles.cell}>
        {number(slot.entry)}
      </Text>
      <Text role="cell" variant="detail" figures style={styles.cell}>
        {number(slot.earlier)}
      </Text>
      <Text
        role="cell"
        variant="detail"
        figures
        tone={change ? lookOf(change).tone : undefined}
        style={styles.cell}
      >
        {change ? wording.signedChange(change) : NOTHING}
      </Text>
      {remarks ? (
        <Text role="cell" variant="caption" style={styles.remarks}>
          {remarks}
        </Text>
      ) : null}
    </View>
  );
}

/** One year's `slots`, each beside the same month of the year before. Rows wrap at large text. */
export function YearTable({ year, total, slots, decimals, wording }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const headings = [wording.sign, year, year - 1, t('change')];
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <Text variant="section">{year}</Text>
        <Text variant="strong" figures>
          {wording.total(total)}
        </Text>
      </View>
      <View role="table" aria-label={String(year)}>
        <View role="row" style={[styles.row, styles.headings]}>
          {headings.map((heading, index) => (
            <Text
              key={heading}
              role="columnheader"
              variant="caption"
              style={index ? styles.cell : styles.first}
            >
              {heading}
            </Text>
          ))}
        </View>
        {slots.map((slot) => (
          <MonthRow key={slot.month} slot={slot} decimals={decimals} wording={wording} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: space.m, paddingBottom: space.xs, gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  headings: { borderTopWidth: 0 },
  first: { flexGrow: 1 },
  cell: { minWidth: '28%', paddingLeft: space.s, textAlign: 'right' },
  remarks: { width: '100%' },
}));
