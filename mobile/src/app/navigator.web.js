import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterPaint } from '../shared/afterPaint';
import { themedStyles } from '../shared/theme/styles';
import { WebHeader } from './WebHeader';

// The native stack's own web version drops the layout of a covered screen, whose list then draws
// every row, and it labels its back button in English only.

function withHeader({ route, navigation, options, children }) {
  const isFirst = navigation.getState().routes[0].key === route.key;
  return (
    <>
      <WebHeader {...options} onBack={isFirst ? undefined : navigation.goBack} />
      {children}
    </>
  );
}

/** A screen takes the keyboard's focus, and gives it back to the same control when uncovered. */
function useFocusKeeping(isCovered) {
  const ref = useRef(null);
  const last = useRef(null);
  useEffect(() => {
    if (isCovered) return;
    afterPaint().then(() => {
      if (!ref.current || ref.current.contains(document.activeElement)) return;
      const isDialogOpen = document.activeElement.closest('[aria-modal]');
      const target = ref.current.contains(last.current) ? last.current : ref.current;
      if (!isDialogOpen) target.focus({ preventScroll: true });
    });
  }, [isCovered]);
  return { ref, tabIndex: -1, onFocus: ({ target }) => (last.current = target) };
}

const Scene = memo(function Scene({ descriptor, isCovered }) {
  const styles = useStyles();
  return (
    <View
      {...useFocusKeeping(isCovered)}
      aria-hidden={isCovered}
      style={[styles.scene, isCovered && styles.covered]}
    >
      {descriptor.render()}
    </View>
  );
});

function WebStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    ...props,
    screenLayout: withHeader,
  });
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isCovered={index !== state.index} />
      ))}
    </NavigationContent>
  );
}

export const { Navigator, Screen } = createNavigatorFactory(WebStack)();

const useStyles = themedStyles((colors) => ({
  scene: {
    ...StyleSheet.absoluteFillObject,
    contain: 'strict',
    outlineStyle: 'none',
    backgroundColor: colors.page,
  },
  covered: { visibility: 'hidden', contentVisibility: 'hidden' },
}));
