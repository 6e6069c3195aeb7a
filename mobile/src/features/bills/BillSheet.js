import { useNavigation } from '@react-navigation/native';
import { remainingCents } from '@utility-account/rules/bills.js';
import { BillStatus } from '../../entities/bill/BillStatus';
import { PaymentsRecorded } from '../../entities/bill/PaymentsRecorded';
import { placeOf, useKindName } from '../../entities/meter/describe';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { DetailRow } from '../../shared/ui/DetailRow';
import { FetchButton } from '../../shared/ui/FetchButton';
import { Heading } from '../../shared/ui/Heading';
import { useOpenPdf } from './hooks';
import { Payments } from './Payments';
import { texts } from './texts';

export function BillSheet({ bill, meter, home }) {
  const t = useTexts(texts);
  const format = useFormat();
  const kindName = useKindName();
  const navigation = useNavigation();
  const pdf = useOpenPdf();
  return (
    <>
      <Heading title={format.money(bill.amountCents)} subtitle={placeOf(meter, kindName)} />
      <Card>
        <DetailRow label={t('status')}>
          <BillStatus bill={bill} />
        </DetailRow>
        <DetailRow label={t('number')} value={bill.number} />
        <DetailRow label={t('period')} value={format.period(bill.periodFrom, bill.periodTo)} />
        <DetailRow label={t('issued')} value={format.day(bill.issuedAt)} />
        <DetailRow label={t('dueDate')} value={format.day(bill.dueDate)} />
        <DetailRow
          testID="remaining-balance"
          label={t('remaining')}
          value={format.money(remainingCents(bill))}
        />
      </Card>
      <Button
        testID="pay-with-barcode"
        icon="barcode-outline"
        variant={remainingCents(bill) > 0 ? 'filled' : 'outlined'}
        label={t('pay')}
        onPress={() =>
          navigation.navigate('PaymentBarcode', { meterId: meter.id, billId: bill.id })
        }
      />
      <FetchButton
        testID="view-pdf"
        icon="document-text-outline"
        label={t('viewPdf')}
        busy={pdf.isPending}
        error={pdf.error}
        onPress={() => pdf.mutate(bill)}
      />
      <Payments bill={bill} />
      {remainingCents(bill) > 0 && <PaymentsRecorded through={home.paymentsRecordedThrough} />}
    </>
  );
}
