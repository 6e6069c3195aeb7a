import { changeOf, entriesIn, totalOf } from '@utility-account/rules/consumption/figures.js';
import { useTexts } from '../../../shared/i18n/translate';
import { Figure } from '../Figure';
import { texts as common } from '../texts';
import { texts } from './texts';

/** Answers "am I using more than last year?", and says over which months. */
export function Headline({ meter, slots, wording }) {
  const t = useTexts(texts);
  const tCommon = useTexts(common);
  const change = changeOf(slots);
  const entries = entriesIn(slots);

  const comparison = () => {
    if (!change) return t('nothingToCompare');
    return change.months < slots.length ? wording.pairs(change) : wording.wholeYear(change);
  };
  const period = meter.contract.state === 'active' ? tCommon('lastYearOfMonths') : t('finalYear');
  return (
    <Figure
      testID="consumption-summary"
      title={`${period} • ${wording.range(slots[0].month, slots.at(-1).month)}`}
      total={totalOf(slots)}
      change={change}
      wording={wording}
      notes={[
        comparison(),
        entries.length < slots.length && t('monthsWithData', { count: entries.length }),
        entries.some(({ quality }) => quality === 'estimated') && t('hasEstimates'),
      ]}
    />
  );
}
