import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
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

const Scene = memo(function Scene({ descriptor, isCovered }) {
  const styles = useStyles();
  return (
    <View aria-hidden={isCovered} style={[styles.scene, isCovered && styles.covered]}>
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
  scene: { ...StyleSheet.absoluteFillObject, contain: 'strict', backgroundColor: colors.page },
  covered: { visibility: 'hidden', contentVisibility: 'hidden' },
}));
