import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useSendReads } from '../features/messages/useSendReads';
import { useNoticeToasts } from '../features/notifications/useNoticeToasts';
import { followBackButton } from '../shared/device/backButton';
import { releaseSplash } from '../shared/device/splash';
import { StageContext } from '../shared/profiles/hooks';
import { navigationRef } from '../shared/profiles/stage';
import { useSync } from '../shared/profiles/stored';
import { ToastHost } from '../shared/ui/Toast';
import { useNavigationTheme } from './navigationTheme';
import { ProfileStack, Stack } from './Stack';

const documentTitle = { formatter: () => 'Utility Account' };
const onStateChange = () => followBackButton(navigationRef);

function onReady() {
  releaseSplash();
  onStateChange();
}

/** What runs for as long as a profile is on screen, whichever screen shows. */
function Upkeep() {
  useSync({ notifyOnChangeProps: [] });
  useNoticeToasts();
  useSendReads();
  return null;
}

/** One profile's whole screen tree, or that of nobody being signed in. */
export function Stage({ stage }) {
  return (
    <StageContext value={stage}>
      <QueryClientProvider client={stage.queryClient}>
        <ToastHost>
          <NavigationContainer
            ref={navigationRef}
            theme={useNavigationTheme()}
            initialState={{ routes: stage.routes }}
            documentTitle={documentTitle}
            onReady={onReady}
            onStateChange={onStateChange}
          >
            {stage.userId ? <ProfileStack /> : <Stack />}
          </NavigationContainer>
          <Upkeep />
        </ToastHost>
      </QueryClientProvider>
    </StageContext>
  );
}
