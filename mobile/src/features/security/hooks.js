import { useNavigation } from '@react-navigation/native';
import { attemptParams } from '../../entities/code/attempt';
import { useOnward } from '../../shared/form/useOnward';
import { useTexts } from '../../shared/i18n/translate';
import { useRead, useWrite } from '../../shared/profiles/calls';
import { useToast } from '../../shared/ui/Toast';
import {
  changeEmail,
  changePassword,
  confirmEmail,
  endSession,
  fetchSessions,
  resendCode,
} from './api';
import { texts } from './texts';

const SESSIONS = ['sessions'];

/** Says that a change was made, and leaves its screen. */
function useDone(text) {
  const t = useTexts(texts);
  const toast = useToast();
  const onward = useOnward();
  return () => {
    toast(t(text));
    onward.goBack();
  };
}

export const useChangePassword = () =>
  useWrite(changePassword, { refresh: false, onSuccess: useDone('passwordChanged') }).mutateAsync;

export function useChangeEmail() {
  const navigation = useNavigation();
  const onSuccess = (answer, { email }) => navigation.setParams(attemptParams(answer, email));
  return useWrite(changeEmail, { refresh: false, onSuccess }).mutateAsync;
}

export const useResendCode = () => useWrite(resendCode, { refresh: false }).mutateAsync;

export const useConfirmEmail = () =>
  useWrite(confirmEmail, { onSuccess: useDone('emailChanged') }).mutateAsync;

/** Fetched on each visit, since this is where a worried person looks. */
export const useSessions = () => useRead(SESSIONS, fetchSessions, { staleTime: 0 });

export function useEndSession() {
  const t = useTexts(texts);
  const toast = useToast();
  return useWrite(endSession, {
    refresh: false,
    invalidates: [SESSIONS],
    onSuccess: () => toast(t('signedOut')),
    onError: (error) => toast(error),
  });
}
