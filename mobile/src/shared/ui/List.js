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
/** By default the first screenful is drawn and measured two rows at a time. */
const FIRST_ROWS = { initialDrawBatchSize: 10 };

/** A page-filling FlashList of rows with an `id`. Pulling it down refreshes the profile. */
export function List({ header, footer, empty, ...props }) {
  const { refetch } = useSync({ subscribed: false });
  const isOnline = useOnline();
  // The rows in sight come first; the footer and those below follow a frame later.
  const isPainted = useAfterPaint();
  const [isPulled, setIsPulled] = useState(false);
  const refresh = () => {
    setIsPulled(true);
    refetch().finally(() => setIsPulled(false));
  };
  return (
    <FlashList
      // FlashList would add a new top row last, where a screen reader finds it last.
      key={props.data[0]?.id}
      keyExtractor={byId}
      overrideProps={FIRST_ROWS}
      drawDistance={isPainted ? undefined : 0}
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
