import { useMessage } from '../features/messages/hooks';
import { MessageCard } from '../features/messages/MessageCard';
import { texts } from '../features/messages/texts';
import { useTexts } from '../shared/i18n/translate';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function Message({ route }) {
  const t = useTexts(texts);
  return (
    <Page title={t('message')}>
      <QueryView query={useMessage(route.params.messageId)}>
        {(message) => <MessageCard message={message} />}
      </QueryView>
    </Page>
  );
}
