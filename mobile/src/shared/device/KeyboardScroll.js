import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, TextInput } from 'react-native';

/** Room under the focused field for its error and the next field or the button. */
const CLEARANCE = 120;

/** A scroll view that ends above the keyboard and keeps the focused field in sight. Needs a `ref`. */
export function KeyboardScroll({ ref: scroll, ...props }) {
  const headerHeight = useHeaderHeight();
  const navigation = useNavigation();

  const revealField = useCallback(() => {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !Keyboard.isVisible() || !navigation.isFocused()) return;
    // The scroll view measures as if it began at the top of the screen.
    const room = headerHeight + CLEARANCE;
    scroll.current?.scrollResponderScrollNativeHandleToKeyboard(field, room, true);
  }, [headerHeight, navigation, scroll]);

  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidShow', revealField);
    return () => watch.remove();
  }, [revealField]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      // Focus bubbles, which catches the next key while the keyboard stays up.
      onFocus={revealField}
      style={styles.fill}
    >
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
