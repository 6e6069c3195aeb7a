import { canChange } from '../../entities/meter/describe';
import { RegisterValues } from '../../entities/reading/RegisterValues';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { DetailRow } from '../../shared/ui/DetailRow';
import { Note } from '../../shared/ui/Note';
import { QueryView } from '../../shared/ui/states';
import { useRequests } from './hooks';
import { isOpen, RequestHistory } from './RequestHistory';
import { texts } from './texts';
import { TransferForm } from './TransferForm';

function Terms({ meter, payload }) {
  const t = useTexts(texts);
  const format = useFormat();
  return (
    <>
      <DetailRow label={t('newOwner')} value={payload.newOwnerName} />
      <DetailRow label="OIB" value={payload.newOwnerOib} />
      <DetailRow label={t('transferDate')} value={format.day(payload.transferDate)} />
      <RegisterValues meter={meter} values={payload} />
    </>
  );
}

function Transfers({ meter, detail, requests }) {
  const t = useTexts(texts);
  const isAllowed = canChange(meter, useToday());
  const transfers = requests.filter(({ meterId }) => meterId === meter.id);
  const isUnderWayOrDone = transfers.some((each) => isOpen(each) || each.state === 'completed');
  const next = isAllowed ? (
    <TransferForm meter={meter} detail={detail} />
  ) : (
    <Note text={t('closed')} />
  );
  return (
    <RequestHistory
      requests={transfers}
      describe={(payload) => <Terms meter={meter} payload={payload} />}
    >
      {!isUnderWayOrDone && next}
    </RequestHistory>
  );
}

export function OwnershipTransfer({ meter, detail }) {
  return (
    <QueryView query={useRequests()}>
      {({ requests }) => <Transfers meter={meter} detail={detail} requests={requests} />}
    </QueryView>
  );
}
