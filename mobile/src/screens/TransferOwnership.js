import { MeterPage } from '../entities/meter/MeterPage';
import { OwnershipTransfer } from '../features/requests/OwnershipTransfer';
import { texts } from '../features/requests/texts';
import { useTexts } from '../shared/i18n/translate';

export function TransferOwnership({ route: { params } }) {
  const t = useTexts(texts);
  return (
    <MeterPage title={t('transfer')} meterId={params.meterId}>
      {(meter, detail) => <OwnershipTransfer meter={meter} detail={detail} />}
    </MeterPage>
  );
}
