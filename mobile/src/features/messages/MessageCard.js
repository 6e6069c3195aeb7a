import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useMarkRead } from './hooks';
import { texts } from './texts';

export function MessageCard({ message }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, title, body, sentAt, meterId, billId } = message;
  useMarkRead(message);
  return (
    <Card testID="message" title={title}>
      <Text variant="detail">{`${t(kind)} • ${format.moment(sentAt)}`}</Text>
      <Text selectable>{body}</Text>
      {billId && (
        <Button
          icon="receipt-outline"
          label={t('openBill')}
          onPress={() => navigation.navigate('BillDetail', { meterId, billId })}
        />
      )}
    </Card>
  );
}
