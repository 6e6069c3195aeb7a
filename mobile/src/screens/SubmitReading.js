import { MeterPage } from '../entities/meter/MeterPage';
import { NewReading } from '../features/readings/NewReading';
import { texts } from '../features/readings/texts';
import { useTexts } from '../shared/i18n/translate';

export function SubmitReading({ route: { params } }) {
  const t = useTexts(texts);
  return (
    <MeterPage title={t('submitReading')} meterId={params.meterId}>
      {(meter, detail) => <NewReading meter={meter} detail={detail} />}
    </MeterPage>
  );
}
