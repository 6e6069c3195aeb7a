import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeterRow } from '../../../entities/meter/MeterRow';
import { MeterStanding } from '../../../entities/meter/MeterStanding';
import { useTexts } from '../../../shared/i18n/translate';
import { space } from '../../../shared/theme/palette';
import { Text } from '../../../shared/ui/Text';
import { ChangeMark } from '../ChangeMark';
import { useWording } from '../wording';
import { texts } from './texts';

/** One meter's part of its kind's twelve months. It opens the meter. */
export const MeterTotal = memo(function MeterTotal({ row: { meter, total, change, isCounted } }) {
  const t = useTexts(texts);
  const wording = useWording(meter.unit);
  const navigation = useNavigation();
  return (
    <MeterRow
      testID="meter-total"
      meter={meter}
      onPress={() => navigation.navigate('MeterDetail', { meterId: meter.id })}
    >
      <MeterStanding meter={meter} style={styles.standing} />
      <View style={styles.figures}>
        <Text variant="strong" figures tone={total === null ? 'muted' : undefined}>
          {wording.total(total)}
        </Text>
        {change && <ChangeMark change={change} wording={wording} />}
      </View>
      {!isCounted && <Text variant="caption">{t('notCounted')}</Text>}
    </MeterRow>
  );
});

const styles = StyleSheet.create({
  standing: { alignSelf: 'flex-start', marginVertical: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
