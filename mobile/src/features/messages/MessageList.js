import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { List } from '../../shared/ui/List';
import { ListRow } from '../../shared/ui/ListRow';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { useInbox } from './hooks';
import { texts } from './texts';

const ICONS = {
  notice: 'megaphone-outline',
  offer: 'pricetag-outline',
  invoice: 'receipt-outline',
  reminder: 'alarm-outline',
};

function MessageRow({ message: { id, kind, title, body, sentAt, readAt } }) {
  const t = useTexts(texts);
  const format = useFormat();
  const navigation = useNavigation();
  const facts = [!readAt && t('unread'), t(kind), format.dayOf(sentAt)];
  const summary = facts.filter(Boolean).join(' • ');
  return (
    <ListRow
      testID="message-row"
      aria-label={`${title}. ${summary}`}
      icon={ICONS[kind]}
      tone={readAt ? 'neutral' : 'info'}
      title={title}
      titleStyle={readAt ? styles.read : styles.unread}
      onPress={() => navigation.navigate('Message', { messageId: id })}
    >
      <Text variant="detail" numberOfLines={2}>
        {body}
      </Text>
      <Text variant="caption" tone={readAt ? undefined : 'info'}>
        {summary}
      </Text>
    </ListRow>
  );
}

const renderRow = ({ item }) => <MessageRow message={item} />;

export function MessageList() {
  const t = useTexts(texts);
  const { query, messages, hasOlder, canFetch, older } = useInbox();
  return (
    <QueryView query={query}>
      {() => (
        <List
          data={messages}
          renderItem={renderRow}
          onEndReached={() => canFetch && older.refetch()}
          onEndReachedThreshold={1}
          empty={<EmptyState icon="mail-outline" title={t('empty')} detail={t('emptyDetail')} />}
          footer={hasOlder && <QueryView query={older} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ read: { fontWeight: '400' }, unread: { fontWeight: '700' } });
