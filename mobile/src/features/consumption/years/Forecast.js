import { forecastOf } from '@utility-account/rules/consumption/forecast.js';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { useToday } from '../../../shared/today';
import { Card } from '../../../shared/ui/Card';
import { Pill } from '../../../shared/ui/Pill';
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
    <Card testID="consumption-forecast" style={styles.card}>
      <View style={styles.top}>
        <Text variant="strong">{t('forecast', { year })}</Text>
        <Pill tone="info" label={t('estimate')} />
      </View>
      <Text variant="title" figures>
        {t('about', { total: wording.amount(Number(total.toPrecision(SIGNIFICANT_DIGITS))) })}
      </Text>
      <Text variant="detail">
        {knownMonths > 0 ? t('fromSoFar', { soFar: wording.amount(soFar) }) : t('fromLastYear')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
