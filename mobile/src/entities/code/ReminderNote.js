import { useTexts } from '../../shared/i18n/translate';
import { Note } from '../../shared/ui/Note';
import { texts } from './texts';

/** The server will not say that an address is taken, so this explains a code that never comes. */
export function ReminderNote({ children }) {
  const t = useTexts(texts);
  return <Note text={t('reminder')}>{children}</Note>;
}
