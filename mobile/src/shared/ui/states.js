import { View } from 'react-native';
import { describeError } from '../api/errors';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { layout } from '../theme/layout';
import { Button } from './Button';
import { RoundIcon } from './Icon';
import { Loading } from './Loading';
import { Text } from './Text';

/** A large icon and a sentence, with children for what to do next. */
export function EmptyState({ icon, tone, title, detail, children }) {
  return (
    <View style={layout.notice}>
      <RoundIcon name={icon} tone={tone} size={80} />
      <Text variant="strong" center>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" center>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** Renders `children(data)`, or the loading, offline, error or gone state of a query. */
export function QueryView({ query, children }) {
  const t = useTexts(texts);
  if (query.data) return children(query.data);
  if (query.isPaused) {
    return <EmptyState icon="cloud-offline-outline" tone="neutral" title={t('offlineEmpty')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState icon="alert-circle-outline" tone="bad" title={describeError(query.error)}>
        <Button variant="outlined" label={t('retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === null) {
    return <EmptyState icon="help-outline" tone="neutral" title={t('gone')} />;
  }
  return <Loading />;
}
