import { useLayoutEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useProfileStore } from '../shared/profiles/store';
import { Stage } from './Stage';
import { startApp } from './start';
import { Themed } from './Themed';

export function Root() {
  useLayoutEffect(startApp, []);
  const stage = useProfileStore((state) => state.stage);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>{stage && <Stage key={stage.key} stage={stage} />}</Themed>
    </SafeAreaProvider>
  );
}
