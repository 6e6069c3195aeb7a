import { useNavigation } from '@react-navigation/native';
import { formatAddress } from '@utility-account/rules/format.js';
import { BillRow } from '../../entities/bill/BillRow';
import { canChange, isActive } from '../../entities/meter/describe';
import { useMeterDetail } from '../../entities/meter/hooks';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Card } from '../../shared/ui/Card';
import { DetailRow } from '../../shared/ui/DetailRow';
import { ListRow } from '../../shared/ui/ListRow';
import { Scroll } from '../../shared/ui/Page';
import { Pill } from '../../shared/ui/Pill';
import { Text } from '../../shared/ui/Text';
import { ContractActions } from './ContractActions';
import { texts } from './texts';

const newestBill = ({ bills }) => bills[0];

function FinalBill({ meterId }) {
  const t = useTexts(texts);
  const { data: bill } = useMeterDetail(meterId, newestBill);
  if (!bill) return null;
  return (
    <>
      <Text variant="section">{t('finalBill')}</Text>
      <BillRow bill={bill} />
    </>
  );
}

function OpenTransfer({ meterId }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  if (!useMeterDetail(meterId).data?.hasOpenTransfer) return null;
  return (
    <ListRow
      testID="open-transfer"
      icon="time-outline"
      tone="warning"
      title={t('transferOpen')}
      detail={t('transferOpenDetail')}
      onPress={() => navigation.navigate('TransferOwnership', { meterId })}
    />
  );
}

export function ContractTab({ meter }) {
  const t = useTexts(texts);
  const format = useFormat();
  const today = useToday();
  const active = isActive(meter, today);
  const { number, tariff, startDate, endDate, delivery, deliveryEmail } = meter.contract;
  return (
    <Scroll>
      <OpenTransfer meterId={meter.id} />
      <Card testID="contract">
        <DetailRow label={t('state')}>
          <Pill tone={active ? 'good' : 'neutral'} label={t(active ? 'active' : 'inactive')} />
        </DetailRow>
        <DetailRow label={t('number')} value={number} />
        <DetailRow label={t('address')} value={formatAddress(meter.address)} />
        <DetailRow label={t('tariff')} value={tariff} />
        <DetailRow label={t('start')} value={format.day(startDate)} />
        <DetailRow label={t('end')} value={endDate ? format.day(endDate) : t('openEnded')} />
        <DetailRow label={t('delivery')} value={t(delivery)} />
        {deliveryEmail && <DetailRow label={t('sentTo')} value={deliveryEmail} />}
      </Card>
      {canChange(meter, today) && <ContractActions meterId={meter.id} />}
      {!active && <FinalBill meterId={meter.id} />}
    </Scroll>
  );
}
