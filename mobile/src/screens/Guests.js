import { MeterPage } from '../entities/meter/MeterPage';
import { GuestList } from '../features/guests/GuestList';

export function Guests({ route }) {
  return (
    <MeterPage meterId={route.params.meterId}>{(meter) => <GuestList meter={meter} />}</MeterPage>
  );
}
