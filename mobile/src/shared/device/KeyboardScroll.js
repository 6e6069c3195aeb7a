import { useHeaderHeight } from '@react-navigation/elements';
import { useEffect, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, TextInput } from 'react-native';

/** Room under the focused field for its error and the next field or the button. */
const CLEARANCE = 120;

/** A scroll view that ends above the keyboard and keeps the focused field in sight. */
export function KeyboardScroll(props) {
  const headerHeight = useHeaderHeight();
  const scroll = useRef(null);

  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field) return;
      // The scroll view measures as if it began at the top of the screen.
      const room = headerHeight + CLEARANCE;
      scroll.current?.scrollResponderScrollNativeHandleToKeyboard(field, room, true);
    });
    return () => watch.remove();
  }, [headerHeight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}
    >
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
