import { CodeForm } from '../../entities/code/CodeForm';
import { CodeHeading } from '../../entities/code/CodeHeading';
import { useTexts } from '../../shared/i18n/translate';
import { Note } from '../../shared/ui/Note';
import { useConfirmLink, useResendLinkCode } from './hooks';
import { HaveLinkCode } from './LinkCodeForm';
import { texts } from './texts';

export function ConfirmLinkForm({ email }) {
  const t = useTexts(texts);
  return (
    <>
      <CodeHeading email={email} lead={t('sentToCustomer')} />
      <CodeForm confirm={useConfirmLink()} resend={useResendLinkCode()} />
      <Note text={t('noAccess')}>
        <HaveLinkCode />
      </Note>
    </>
  );
}
