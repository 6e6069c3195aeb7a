import { line } from '@utility-account/rules/schemas/fields.js';
import { object } from 'yup';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { TextField } from '../../shared/form/TextField';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { renameProfile } from '../../shared/profiles/rows';
import { Card } from '../../shared/ui/Card';
import { texts } from './texts';

const schema = object({ nickname: line(30) });

export function NicknameForm({ profile, onSaved }) {
  const t = useTexts(texts);
  const form = useForm({
    schema,
    initialValues: { nickname: profile.nickname },
    worksOffline: true,
    onSubmit: ({ nickname }) => renameProfile(profile.userId, nickname).then(onSaved),
  });
  return (
    <Card>
      <TextField
        testID="nickname"
        form={form}
        name="nickname"
        label={t('nickname')}
        hint={t('nicknameHint')}
        autoCapitalize="words"
      />
      <Submit testID="save-nickname" form={form} label={t('save')} anonymous />
      <LeaveGuard when={form.isDirty && !form.isBusy} />
    </Card>
  );
}
