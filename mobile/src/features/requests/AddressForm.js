import { addressChangeSchema } from '@utility-account/rules/schemas/requests.js';
import { TextField } from '../../shared/form/TextField';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { useSendRequest } from './hooks';
import { RequestEnding } from './RequestEnding';
import { texts } from './texts';

const EMPTY = { street: '', houseNumber: '', postcode: '', city: '', attachments: [] };

export function AddressForm({ onSent }) {
  const t = useTexts(texts);
  const send = useSendRequest('addressChange');
  const form = useForm({
    schema: addressChangeSchema,
    initialValues: EMPTY,
    onSubmit: (values) => send(values).then(onSent),
  });
  const field = (name) => ({ form, name, label: t(name), autoCorrect: false });
  return (
    <Card title={t('newAddress')}>
      <TextField {...field('street')} next="houseNumber" />
      <TextField {...field('houseNumber')} next="postcode" autoCapitalize="none" />
      <TextField
        {...field('postcode')}
        next="city"
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <TextField {...field('city')} autoCapitalize="words" />
      <RequestEnding form={form} documentsLabel={t('idCopy')} />
    </Card>
  );
}
