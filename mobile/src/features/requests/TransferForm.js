import { lastAccepted } from '@utility-account/rules/readings.js';
import { transferSchema } from '@utility-account/rules/schemas/requests.js';
import { RegisterFields } from '../../entities/reading/RegisterFields';
import { registersAsText } from '../../entities/reading/registers';
import { useReadingCheck } from '../../entities/reading/useReadingCheck';
import { TextField } from '../../shared/form/TextField';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { useToday } from '../../shared/today';
import { Card } from '../../shared/ui/Card';
import { Note } from '../../shared/ui/Note';
import { Text } from '../../shared/ui/Text';
import { DayField } from './DayField';
import { useSendRequest } from './hooks';
import { RequestEnding } from './RequestEnding';
import { texts } from './texts';

const EMPTY = {
  newOwnerName: '',
  newOwnerOib: '',
  transferDate: '',
  valueHigh: '',
  valueLow: '',
  attachments: [],
};

export function TransferForm({ meter, detail }) {
  const t = useTexts(texts);
  const today = useToday();
  const previous = lastAccepted(detail.readings);
  const { sendChecked, dialog } = useReadingCheck(meter, detail);
  const sendRequest = useSendRequest('ownershipTransfer');
  const send = (values) =>
    sendRequest({ meterId: meter.id, ...values, ...registersAsText(values) });
  const form = useForm({
    schema: transferSchema({ meter, contract: meter.contract, previous, today }),
    initialValues: EMPTY,
    onSubmit: (values) => sendChecked(values, values.transferDate, send),
  });
  const field = (name) => ({ form, name, label: t(name), autoComplete: 'off', autoCorrect: false });
  return (
    <Card>
      <Note text={t('transferEffect')} />
      <TextField {...field('newOwnerName')} next="newOwnerOib" autoCapitalize="words" />
      <TextField {...field('newOwnerOib')} next="transferDate" inputMode="numeric" />
      <DayField {...field('transferDate')} next="valueHigh" />
      <Text variant="section">{t('finalReading')}</Text>
      <RegisterFields form={form} meter={meter} previous={previous} />
      <RequestEnding form={form} documentsLabel={t('document')} />
      {dialog}
    </Card>
  );
}
