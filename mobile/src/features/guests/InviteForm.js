import { invitationSchema } from '@utility-account/rules/schemas/guests.js';
import { EmailField } from '../../entities/account/EmailField';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { Note } from '../../shared/ui/Note';
import { useInvite } from './hooks';
import { texts } from './texts';

export function InviteForm({ meterId }) {
  const t = useTexts(texts);
  const invite = useInvite(meterId);
  const form = useForm({
    schema: invitationSchema,
    initialValues: { email: '' },
    onSubmit: (values) => invite(values).then(() => form.reset()),
  });
  return (
    <Card title={t('inviteTitle')}>
      <Note text={t('whatGuestsSee')} />
      <EmailField form={form} testID="guest-email" label={t('email')} autoComplete="off" />
      <Submit form={form} testID="invite-guest" label={t('invite')} />
      <LeaveGuard when={form.isDirty && !form.isBusy} />
    </Card>
  );
}
