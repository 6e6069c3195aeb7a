import { useState } from 'react';
import { BillRow } from '../../entities/bill/BillRow';
import { useMeterDetail } from '../../entities/meter/hooks';
import { useTexts } from '../../shared/i18n/translate';
import { FetchButton } from '../../shared/ui/FetchButton';
import { List } from '../../shared/ui/List';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { useAllBills } from './hooks';
import { texts } from './texts';

const renderBill = ({ item }) => <BillRow bill={item} />;

function Bills({ meterId, detail: { bills, hasOlderBills } }) {
  const t = useTexts(texts);
  const [wantsOlder, setWantsOlder] = useState(false);
  const all = useAllBills(meterId, bills, wantsOlder && hasOlderBills);
  const older = (
    <FetchButton
      testID="older-bills"
      label={t('showOlder')}
      busy={all.isFetching}
      error={all.error}
      onPress={wantsOlder ? all.refetch : () => setWantsOlder(true)}
    />
  );
  return (
    <List
      testID="bills"
      data={all.data ?? bills}
      renderItem={renderBill}
      footer={hasOlderBills && !all.data && older}
      empty={<EmptyState icon="receipt-outline" title={t('none')} detail={t('noneDetail')} />}
    />
  );
}

export function BillsTab({ meter }) {
  return (
    <QueryView query={useMeterDetail(meter.id)}>
      {(detail) => <Bills meterId={meter.id} detail={detail} />}
    </QueryView>
  );
}
