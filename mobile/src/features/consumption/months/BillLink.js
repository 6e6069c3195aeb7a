import { useNavigation } from '@react-navigation/native';
import { billCovering } from '@utility-account/rules/consumption/figures.js';
import { useMemo } from 'react';
import { useHome, useMeterDetails } from '../../../entities/meter/hooks';
import { useFormat } from '../../../shared/i18n/format';
import { useTexts } from '../../../shared/i18n/translate';
import { Button } from '../../../shared/ui/Button';
import { texts } from './texts';

/** A holder's chart runs on from their earlier contracts, and so do its bills. */
function useBillsAt({ code, role }) {
  const meters = useHome().data?.meters;
  const contracts = useMemo(
    () => (meters ?? []).filter((each) => each.code === code && each.role === role),
    [meters, code, role],
  );
  return (useMeterDetails(contracts) ?? []).flatMap((detail) => detail?.bills ?? []);
}

export function BillLink({ meter, month }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  const bill = billCovering(useBillsAt(meter), month);
  if (!bill) return null;
  return (
    <Button
      testID="month-bill"
      variant="link"
      icon="receipt-outline"
      label={t('bill')}
      aria-label={`${t('bill')}, ${format.period(bill.periodFrom, bill.periodTo)}`}
      onPress={() => navigation.navigate('BillDetail', { meterId: bill.meterId, billId: bill.id })}
    />
  );
}
