import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../api/errors';
import { announce } from '../device/announce';
import { radius, solid, space } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
/** Clears the header, whose buttons must stay in reach. */
const BELOW_HEADER = 68;
const LOOKS = {
  good: { icon: 'checkmark-circle', backgroundColor: solid.green },
  bad: { icon: 'alert-circle', backgroundColor: solid.red },
  info: { icon: 'notifications', backgroundColor: solid.blue },
};

const ToastContext = createContext(null);

/** `toast(text, { tone, onPress })` or `toast(error)`. A toast ends with its profile's screens. */
export const useToast = () => useContext(ToastContext);

function Toast({ text, tone = 'good', onPress, onDone }) {
  const { top } = useSafeAreaInsets();
  const { icon, backgroundColor } = LOOKS[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <View role="alert" style={[styles.place, { top: top + BELOW_HEADER }]}>
      <Frame
        testID="toast"
        onPress={onPress && (() => (onDone(), onPress()))}
        style={[styles.toast, { backgroundColor, pointerEvents: onPress ? 'auto' : 'none' }]}
      >
        <Icon name={icon} color={solid.ink} />
        <Text variant="label" style={styles.words}>
          {text}
        </Text>
      </Frame>
    </View>
  );
}

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const show = useCallback((what, options) => {
    const isError = what instanceof Error;
    setToast(isError ? { text: describeError(what), tone: 'bad' } : { text: what, ...options });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    announce(toast.text);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast {...toast} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.page, right: space.page, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    boxShadow: '0 4px 12px rgba(15, 23, 42, 0.25)',
  },
  words: { flex: 1, color: solid.ink },
});
