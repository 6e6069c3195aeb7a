import { useLayoutEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useProfileStore } from '../shared/profiles/store';
import { Recovery } from './Recovery';
import { Stage } from './Stage';
import { startApp } from './start';
import { Themed } from './Themed';

export function Root() {
  useLayoutEffect(startApp, []);
  const stage = useProfileStore((state) => state.stage);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>
        {stage && (
          <Recovery key={stage.key} userId={stage.userId}>
            <Stage stage={stage} />
          </Recovery>
        )}
      </Themed>
    </SafeAreaProvider>
  );
}
