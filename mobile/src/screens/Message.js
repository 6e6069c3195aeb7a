import { useMessage } from '../features/messages/hooks';
import { MessageCard } from '../features/messages/MessageCard';
import { Page } from '../shared/ui/Page';
import { QueryView } from '../shared/ui/states';

export function Message({ route }) {
  return (
    <Page>
      <QueryView query={useMessage(route.params.messageId)}>
        {(message) => <MessageCard message={message} />}
      </QueryView>
    </Page>
  );
}
