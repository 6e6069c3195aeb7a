import { useNavigation, useRoute } from '@react-navigation/native';
import { DAY_MS } from '@utility-account/rules/calendar.js';
import { useEffect } from 'react';
import { useStage } from '../../shared/profiles/hooks';
import { forgetScreen, rememberScreen } from '../../shared/profiles/resume';

/** The route params of a code screen, from the server's answer that it mailed a code to `email`. */
export const attemptParams = ({ attemptId, resendInSeconds }, email) => ({
  attemptId,
  email,
  resendAt: Date.now() + resendInSeconds * 1000,
});

/**
 * Reopens this screen if the app is closed while its owner reads their mail. An `anonymous` one
 * reopens over whichever profile was last used, and any other only in its own.
 */
export function useReopening({ anonymous }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const stage = useStage();
  const userId = anonymous ? null : stage.userId;

  useEffect(() => {
    // The server keeps an attempt for a day after its last mail.
    rememberScreen([{ name, params }], { forMs: params.resendAt + DAY_MS - Date.now(), userId });
  }, [name, params, userId]);
  useEffect(() => navigation.addListener('beforeRemove', forgetScreen), [navigation]);
}
