import { forecastOf } from '@utility-account/rules/consumption/forecast.js';
import { useTexts } from '../../../shared/i18n/translate';
import { useToday } from '../../../shared/today';
import { StatusCard } from '../../../shared/ui/StatusCard';
import { Text } from '../../../shared/ui/Text';
import { useWording } from '../wording';
import { texts } from './texts';

/** An estimate has no business showing more digits than this. */
const SIGNIFICANT_DIGITS = 3;

/** This year's expected total, or nothing without enough history. */
export function Forecast({ meter, timeline }) {
  const t = useTexts(texts);
  const wording = useWording(meter.unit);
  const forecast = forecastOf(meter.contract, timeline, useToday());
  if (!forecast) return null;
  const { year, total, soFar, knownMonths } = forecast;
  return (
    <StatusCard
      testID="consumption-forecast"
      title={t('forecast', { year })}
      status={t('estimate')}
      tone="info"
    >
      <Text variant="title" figures>
        {t('about', { total: wording.amount(Number(total.toPrecision(SIGNIFICANT_DIGITS))) })}
      </Text>
      <Text variant="detail">
        {knownMonths > 0 ? t('fromSoFar', { soFar: wording.amount(soFar) }) : t('fromLastYear')}
      </Text>
    </StatusCard>
  );
}
