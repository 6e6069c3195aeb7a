import { MeterPage } from '../entities/meter/MeterPage';
import { DeliveryForm } from '../features/contract/DeliveryForm';

export function DeliveryMethod({ route }) {
  return (
    <MeterPage meterId={route.params.meterId}>
      {(meter) => <DeliveryForm contract={meter.contract} />}
    </MeterPage>
  );
}
