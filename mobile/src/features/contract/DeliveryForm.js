import { deliverySchema } from '@utility-account/rules/schemas/contracts.js';
import { EmailField } from '../../entities/account/EmailField';
import { Field } from '../../shared/form/Field';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useOnward } from '../../shared/form/useOnward';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { Card } from '../../shared/ui/Card';
import { Choices } from '../../shared/ui/Choices';
import { useToast } from '../../shared/ui/Toast';
import { useSaveDelivery } from './hooks';
import { texts } from './texts';

export function DeliveryForm({ contract }) {
  const t = useTexts(texts);
  const toast = useToast();
  const onward = useOnward();
  const profile = useProfile();
  const save = useSaveDelivery();
  const form = useForm({
    schema: deliverySchema,
    initialValues: {
      delivery: contract.delivery,
      deliveryEmail: contract.deliveryEmail ?? profile?.email,
    },
    async onSubmit(choice) {
      await save({ contractId: contract.id, ...choice });
      toast(t(`${choice.delivery}Saved`, { address: choice.deliveryEmail }));
      onward.goBack();
    },
  });
  const options = ['post', 'email'].map((value) => ({
    value,
    label: t(value),
    detail: t(`${value}Detail`),
    testID: `delivery-${value}`,
  }));

  return (
    <Card>
      <Field label={t('question')}>
        <Choices
          label={t('question')}
          options={options}
          value={form.values.delivery}
          onChange={(value) => form.setValue('delivery', value)}
        />
      </Field>
      {form.values.delivery === 'email' && (
        <EmailField testID="delivery-address" form={form} name="deliveryEmail" />
      )}
      <Submit testID="save-delivery" form={form} label={t('save')} />
      <LeaveGuard when={form.isDirty && !form.isBusy} />
    </Card>
  );
}
