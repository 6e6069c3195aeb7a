import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../../shared/i18n/translate';
import { Tile, Tiles } from '../../../shared/ui/Tile';
import { texts } from './texts';

export function MoreLinks({ meterId }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <Tiles>
      <Tile
        testID="open-years"
        icon="calendar"
        title={t('years')}
        detail={t('yearsDetail')}
        onPress={() => navigation.navigate('ConsumptionYears', { meterId })}
      />
      <Tile
        testID="open-table"
        icon="grid"
        color="slate"
        title={t('table')}
        detail={t('tableDetail')}
        onPress={() => navigation.navigate('ConsumptionTable', { meterId })}
      />
    </Tiles>
  );
}
