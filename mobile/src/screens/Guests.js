import { MeterPage } from '../entities/meter/MeterPage';
import { GuestList } from '../features/guests/GuestList';
import { texts } from '../features/guests/texts';
import { useTexts } from '../shared/i18n/translate';

export function Guests({ route }) {
  const t = useTexts(texts);
  return (
    <MeterPage title={t('guests')} meterId={route.params.meterId}>
      {(meter) => <GuestList meter={meter} />}
    </MeterPage>
  );
}
