import {
  entriesIn,
  isWhole,
  lowTariffShare,
  recordsOf,
  totalOf,
} from '@utility-account/rules/consumption/figures.js';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../shared/i18n/translate';
import { layout } from '../../../shared/theme/layout';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { texts as common } from '../texts';
import { texts } from './texts';

function Record({ label, value, detail, testID }) {
  return (
    <View accessible testID={testID} style={layout.spread}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </View>
      <Text variant="strong" figures>
        {value}
      </Text>
    </View>
  );
}

/** Average, highest and lowest of the chart's whole months. */
export function Records({ slots, wording }) {
  const t = useTexts(texts);
  const tCommon = useTexts(common);
  const records = recordsOf(slots);
  if (!records) return null;
  const lowShare = lowTariffShare(entriesIn(slots).filter(isWhole));
  const exported = totalOf(slots, 'exported');
  return (
    <Card title={t('records')}>
      <Record
        testID="consumption-average"
        label={t('average')}
        detail={t('wholeMonths', { count: records.months })}
        value={wording.average(records.average)}
      />
      {['highest', 'lowest'].map((name) => (
        <Record
          key={name}
          testID={`consumption-${name}`}
          label={t(name)}
          detail={[wording.month(records[name].month), wording.quality(records[name])]
            .filter(Boolean)
            .join(', ')}
          value={wording.value(records[name])}
        />
      ))}
      {lowShare !== null && <Record label={t('lowShare')} value={wording.percent(lowShare)} />}
      {exported !== null && <Record label={tCommon('exported')} value={wording.amount(exported)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
