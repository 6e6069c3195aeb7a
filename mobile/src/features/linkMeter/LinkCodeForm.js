import { linkCodeSchema } from '@utility-account/rules/schemas/linking.js';
import { Submit } from '../../shared/form/Submit';
import { TextField } from '../../shared/form/TextField';
import { useDraftForm } from '../../shared/form/useDraftForm';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { Heading } from '../../shared/ui/Heading';
import { DRAFTS, useLinkByCode } from './hooks';
import { texts } from './texts';

/** The code from the back office, for a customer whom no e-mail can prove. */
export function LinkCodeForm() {
  const t = useTexts(texts);
  const form = useDraftForm(DRAFTS.code, {
    schema: linkCodeSchema,
    initialValues: { linkCode: '' },
    onSubmit: useLinkByCode(),
  });
  return (
    <>
      <Heading title={t('codeHeading')} subtitle={t('codeDetail')} />
      <Card>
        <TextField
          testID="back-office-code"
          form={form}
          name="linkCode"
          label={t('linkCode')}
          hint={t('linkCodeHint')}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
        />
        <Submit testID="back-office-code-submit" form={form} label={t('linkByCode')} />
      </Card>
    </>
  );
}
