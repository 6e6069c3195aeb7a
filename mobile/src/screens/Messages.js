import { MessageList } from '../features/messages/MessageList';
import { texts } from '../features/messages/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';

export function Messages() {
  const t = useTexts(texts);
  return (
    <Page title={t('messages')} scroll={false}>
      <MessageList />
    </Page>
  );
}
