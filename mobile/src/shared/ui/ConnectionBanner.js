import { View } from 'react-native';
import { describeError } from '../api/errors';
import { useOnline } from '../api/online';
import { useFormat } from '../i18n/format';
import { useTexts } from '../i18n/translate';
import { useStage, useSummary } from '../profiles/hooks';
import { useSync } from '../profiles/stored';
import { texts } from '../texts';
import { PINNED_TEXT_SCALE, space } from '../theme/palette';
import { themedStyles } from '../theme/styles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function Banner({ problem, updatedAt, children }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="status" testID="connection-banner" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" />
      <View style={styles.words}>
        <Text variant="label" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {problem}
        </Text>
        {updatedAt && (
          <Text variant="detail" tone="warning" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t('lastUpdated', { moment: format.moment(updatedAt) })}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Says why what is on screen may be old, and how old. */
export function ConnectionBanner({ refreshes }) {
  const t = useTexts(texts);
  const isOnline = useOnline();
  const updatedAt = useSummary(useStage().userId)?.updatedAt;
  const { error, isFetching, refetch } = useSync({
    refetchOnMount: refreshes,
    retryOnMount: refreshes,
  });

  if (!isOnline) return <Banner problem={t('offlineSubmissions')} updatedAt={updatedAt} />;
  // With nothing cached, the screen itself shows the failure.
  if (!error || !updatedAt) return null;
  return (
    <Banner problem={describeError(error)} updatedAt={updatedAt}>
      <Button variant="link" label={t('retry')} busy={isFetching} onPress={refetch} />
    </Banner>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
    paddingHorizontal: space.page,
    paddingVertical: space.s,
    backgroundColor: colors.tones.warning.ground,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  words: { flexGrow: 1, flexBasis: 180 },
}));
