import { MeterPage } from '../entities/meter/MeterPage';
import { NewReading } from '../features/readings/NewReading';

export function SubmitReading({ route: { params } }) {
  return (
    <MeterPage meterId={params.meterId}>
      {(meter, detail) => <NewReading meter={meter} detail={detail} />}
    </MeterPage>
  );
}
