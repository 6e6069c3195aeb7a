import { CodeForm } from '../../entities/code/CodeForm';
import { CodeHeading } from '../../entities/code/CodeHeading';
import { NeedsLinkCode } from '../../entities/code/linkCode';
import { useTexts } from '../../shared/i18n/translate';
import { useConfirmLink, useResendLinkCode } from './hooks';
import { texts } from './texts';

export function ConfirmLinkForm({ email }) {
  const t = useTexts(texts);
  return (
    <>
      <CodeHeading email={email} lead={t('sentToCustomer')} />
      <CodeForm confirm={useConfirmLink()} resend={useResendLinkCode()} />
      <NeedsLinkCode why={t('noAccess')} />
    </>
  );
}
