import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../afterPaint';
import { useOnline } from '../api/online';
import { useSync } from '../profiles/stored';
import { space } from '../theme/palette';
import { usePagePadding } from './Page';

const Gap = () => <View style={styles.gap} />;
const byId = ({ id }) => id;
/** These lists grow at the end, and a new first row should be seen. */
const STAY_AT_TOP = { disabled: true };
/** How far past the screen rows are ready. Left undefined, FlashList keeps the last value. */
const DRAWN_AHEAD = 300;
/** By default the first rows are drawn and measured two at a time. */
const IN_ONE_PASS = { initialDrawBatchSize: 10 };

/**
 * A page-filling FlashList of rows with an `id`. Pulling it down refreshes the profile. The header
 * and the `firstRows` are drawn first; the other rows and the footer follow a frame later.
 */
export function List({ data, firstRows = 4, header, footer, empty, onEndReached, ...props }) {
  const { refetch } = useSync({ subscribed: false });
  const isOnline = useOnline();
  const isPainted = useAfterPaint();
  const [isPulled, setIsPulled] = useState(false);
  const refresh = () => {
    setIsPulled(true);
    refetch().finally(() => setIsPulled(false));
  };
  return (
    <FlashList
      // FlashList would add a new top row last, where a screen reader finds it last.
      key={data[0]?.id}
      data={isPainted ? data : data.slice(0, firstRows)}
      onEndReached={isPainted ? onEndReached : undefined}
      keyExtractor={byId}
      overrideProps={IN_ONE_PASS}
      drawDistance={isPainted ? DRAWN_AHEAD : 0}
      contentContainerStyle={usePagePadding()}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer && isPainted ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={STAY_AT_TOP}
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.m },
  header: { gap: space.l, paddingBottom: space.m },
  footer: { gap: space.l, paddingTop: space.l },
});
