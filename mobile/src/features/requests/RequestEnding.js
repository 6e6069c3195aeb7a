import { DOCUMENTS, MAX_FILE_MB } from '@utility-account/rules/attachments.js';
import { AttachmentField } from '../../entities/attachment/AttachmentField';
import { LeaveGuard } from '../../shared/form/LeaveGuard';
import { Submit } from '../../shared/form/Submit';
import { useTexts } from '../../shared/i18n/translate';
import { texts } from './texts';

/** How both request forms end: their documents, then the button. */
export function RequestEnding({ form, documentsLabel }) {
  const t = useTexts(texts);
  return (
    <>
      <AttachmentField
        form={form}
        slot={DOCUMENTS}
        label={documentsLabel}
        hint={t('filesHint', { size: MAX_FILE_MB })}
      />
      <Submit form={form} testID="request-submit" label={t('send')} />
      <LeaveGuard when={form.isDirty} />
    </>
  );
}
