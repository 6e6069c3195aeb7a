import { MeterPage } from '../entities/meter/MeterPage';
import { OwnershipTransfer } from '../features/requests/OwnershipTransfer';

export function TransferOwnership({ route: { params } }) {
  return (
    <MeterPage meterId={params.meterId}>
      {(meter, detail) => <OwnershipTransfer meter={meter} detail={detail} />}
    </MeterPage>
  );
}
