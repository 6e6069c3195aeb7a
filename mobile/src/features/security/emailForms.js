import { changeEmailSchema } from '@utility-account/rules/schemas/accounts.js';
import { EmailField } from '../../entities/account/EmailField';
import { PasswordField } from '../../entities/account/PasswordField';
import { CodeForm } from '../../entities/code/CodeForm';
import { CodeHeading } from '../../entities/code/CodeHeading';
import { ReminderNote } from '../../entities/code/ReminderNote';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { useProfile } from '../../shared/profiles/hooks';
import { Card } from '../../shared/ui/Card';
import { Note } from '../../shared/ui/Note';
import { useChangeEmail, useConfirmEmail, useResendCode } from './hooks';
import { texts } from './texts';

export function NewEmailForm() {
  const t = useTexts(texts);
  const email = useProfile()?.email;
  const form = useForm({
    schema: changeEmailSchema,
    initialValues: { email: '', password: '' },
    onSubmit: useChangeEmail(),
  });
  return (
    <>
      <Note text={t('currentEmail', { email })} />
      <Card>
        <EmailField testID="new-email" form={form} next="password" label={t('newEmail')} />
        <PasswordField testID="current-password" form={form} label={t('currentPassword')} />
        <Submit testID="change-email-submit" form={form} label={t('sendCode')} />
      </Card>
      <LeaveGuard when={form.isDirty && !form.isBusy} />
    </>
  );
}

export function ConfirmEmailForm({ email }) {
  return (
    <>
      <CodeHeading email={email} />
      <CodeForm confirm={useConfirmEmail()} resend={useResendCode()} />
      <ReminderNote />
    </>
  );
}
