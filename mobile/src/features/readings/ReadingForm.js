import { MAX_FILE_MB, METER_PHOTO } from '@utility-account/rules/attachments.js';
import { lastAccepted } from '@utility-account/rules/readings.js';
import { readingSchema } from '@utility-account/rules/schemas/readings.js';
import { AttachmentField } from '../../entities/attachment/AttachmentField';
import { RegisterFields } from '../../entities/reading/RegisterFields';
import { useReadingCheck } from '../../entities/reading/useReadingCheck';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { today } from '../../shared/today';
import { Card } from '../../shared/ui/Card';
import { texts } from './texts';

const EMPTY = { valueHigh: '', valueLow: '', photo: [] };

export function ReadingForm({ meter, detail, send }) {
  const t = useTexts(texts);
  const previous = lastAccepted(detail.readings);
  const { sendChecked, dialog } = useReadingCheck(meter, detail);
  const form = useForm({
    schema: readingSchema(meter, previous),
    initialValues: EMPTY,
    onSubmit: (values) => sendChecked({ ...values, meterId: meter.id }, today(), send),
  });
  return (
    <Card>
      <RegisterFields form={form} meter={meter} previous={previous} />
      <AttachmentField
        form={form}
        slot={METER_PHOTO}
        label={t('photo')}
        hint={t('photoHint', { size: MAX_FILE_MB })}
      />
      <Submit form={form} testID="reading-submit" label={t('send')} />
      {dialog}
      <LeaveGuard when={form.isDirty} />
    </Card>
  );
}
