import { useMeter } from '../entities/meter/hooks';
import { MeterRow } from '../entities/meter/MeterRow';
import { DeliveryForm } from '../features/contract/DeliveryForm';
import { texts } from '../features/contract/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function DeliveryMethod({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('delivery')}>
      <QueryView query={useMeter(route.params.meterId)}>
        {(meter) => (
          <>
            <MeterRow meter={meter} />
            <DeliveryForm contract={meter.contract} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
