import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/states';
import { texts } from './texts';

/** An `EmptyState` for a screen that has nothing to show until a meter is linked. */
export function LinkFirst(props) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  return (
    <EmptyState icon="speedometer-outline" title={t('noMeters')} {...props}>
      <Button
        testID="tile-linkMeter"
        icon="add"
        label={t('linkMeter')}
        onPress={() => navigation.navigate('LinkMeter')}
      />
    </EmptyState>
  );
}
