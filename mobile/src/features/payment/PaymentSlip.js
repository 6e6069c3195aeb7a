import { billBarcode } from '@utility-account/rules/barcode/hub3.js';
import { remainingCents } from '@utility-account/rules/bills.js';
import { useMemo } from 'react';
import { PaymentsRecorded } from '../../entities/bill/PaymentsRecorded';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Heading } from '../../shared/ui/Heading';
import { EmptyState } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { Barcode } from './Barcode';
import { useShareBarcode } from './hooks';
import { SlipField } from './SlipField';
import { texts } from './texts';

function Slip({ bill, meter, home: { supplier, paymentsRecordedThrough } }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { barcodeRef, share, isSharing } = useShareBarcode(bill);
  const drawing = useMemo(() => billBarcode(bill, meter, supplier), [bill, meter, supplier]);
  const amount = format.money(remainingCents(bill));
  return (
    <>
      <Heading title={amount} subtitle={t('bill', { number: bill.number })} />
      <Barcode ref={barcodeRef} drawing={drawing} label={t('barcodeFor', { amount })} />
      <Text variant="detail" center>
        {t('howToPay')}
      </Text>
      <Button
        testID="share-barcode"
        icon="share-outline"
        label={t('share')}
        busy={isSharing}
        onPress={share}
      />
      <PaymentsRecorded through={paymentsRecordedThrough} />
      <Card>
        <SlipField name="recipient" value={supplier.name} />
        <SlipField name="iban" value={bill.iban} isCopyable />
        <SlipField name="model" value={bill.model} isCopyable />
        {bill.reference ? <SlipField name="reference" value={bill.reference} isCopyable /> : null}
      </Card>
    </>
  );
}

/** All that a bank's app needs to pay what remains of a bill. It needs no network. */
export function PaymentSlip(props) {
  const t = useTexts(texts);
  if (remainingCents(props.bill) > 0) return <Slip {...props} />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="good"
      title={t('nothingToPay')}
      detail={t('bill', { number: props.bill.number })}
    />
  );
}
