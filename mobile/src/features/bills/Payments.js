import { isCredit } from '@utility-account/rules/bills.js';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { DetailRow } from '../../shared/ui/DetailRow';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

export function Payments({ bill }) {
  const t = useTexts(texts);
  const format = useFormat();
  const overpaidCents = isCredit(bill) ? 0 : bill.paidCents - bill.amountCents;
  return (
    <Card title={t('payments')}>
      {bill.payments.length === 0 && <Text tone="muted">{t('noPayments')}</Text>}
      {bill.payments.map(({ paidAt, amountCents }, index) => (
        <DetailRow
          key={index}
          testID="payment-row"
          label={amountCents < 0 ? t('reversal', { day: format.day(paidAt) }) : format.day(paidAt)}
          value={format.money(amountCents)}
        />
      ))}
      {overpaidCents > 0 && (
        <DetailRow label={t('overpaid')} value={format.money(overpaidCents)} tone="good" />
      )}
    </Card>
  );
}
