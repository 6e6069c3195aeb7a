import { useRoute } from '@react-navigation/native';
import { codeSchema } from '@utility-account/rules/schemas/accounts.js';
import { Submit } from '../../shared/form/Submit';
import { useForm } from '../../shared/form/useForm';
import { useTexts } from '../../shared/i18n/translate';
import { Card } from '../../shared/ui/Card';
import { useReopening } from './attempt';
import { CodeField } from './CodeField';
import { Resend } from './Resend';
import { texts } from './texts';

const schema = codeSchema.pick(['code']);

function Entry({ anonymous, onSubmit }) {
  const t = useTexts(texts);
  const form = useForm({ schema, initialValues: { code: '' }, onSubmit });
  return (
    <Card>
      <CodeField form={form} onComplete={(code) => form.submit({ code })} />
      <Submit testID="code-submit" form={form} label={t('confirm')} anonymous={anonymous} />
    </Card>
  );
}

/**
 * The code of the attempt in the route's params (`attemptParams`), which calls
 * `confirm({ attemptId, code })` at the sixth digit. A new code empties it.
 */
export function CodeForm({ confirm, resend, anonymous }) {
  const { attemptId, resendAt } = useRoute().params;
  useReopening({ anonymous });
  return (
    <>
      <Entry
        key={resendAt}
        anonymous={anonymous}
        onSubmit={({ code }) => confirm({ attemptId, code })}
      />
      <Resend send={resend} />
    </>
  );
}
