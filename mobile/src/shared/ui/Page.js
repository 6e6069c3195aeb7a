import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScroll } from '../device/KeyboardScroll';
import { space } from '../theme/palette';
import { ConnectionBanner } from './ConnectionBanner';

/** Page padding that also clears the home bar. */
export function usePagePadding() {
  const { bottom } = useSafeAreaInsets();
  return { padding: space.page, paddingBottom: space.page + bottom };
}

const ScrollRef = createContext(null);

/** What takes the calling component's place is then read from the top. */
export function useScrollUpOnLeaving() {
  const scroll = useContext(ScrollRef);
  useEffect(() => () => scroll?.current?.scrollTo({ y: 0, animated: false }), [scroll]);
}

/** A padded column that scrolls and stays clear of the keyboard. */
export function Scroll({ children, ...props }) {
  const scroll = useRef(null);
  return (
    <KeyboardScroll
      ref={scroll}
      testID="scroll"
      contentContainerStyle={[styles.column, usePagePadding()]}
      {...props}
    >
      <ScrollRef value={scroll}>{children}</ScrollRef>
    </KeyboardScroll>
  );
}

const FocusedBanner = (props) => useIsFocused() && <ConnectionBanner {...props} />;

/**
 * Every screen's frame: the connection banner and a `Scroll`. Pass `scroll={false}` when the
 * children bring a `List` or a `Scroll` of their own. Opening a page refreshes a profile whose
 * data has gone stale, unless `refreshes` is false.
 */
export function Page({ scroll = true, refreshes = true, children }) {
  return (
    <View style={styles.page}>
      <FocusedBanner refreshes={refreshes} />
      {scroll ? <Scroll>{children}</Scroll> : children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, column: { gap: space.l } });
