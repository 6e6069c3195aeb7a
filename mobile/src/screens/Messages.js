import { MessageList } from '../features/messages/MessageList';
import { Page } from '../shared/ui/Page';

export function Messages() {
  return (
    <Page scroll={false}>
      <MessageList />
    </Page>
  );
}
