import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { describeError } from '../../shared/api/errors';
import { NotificationService } from '../../shared/device/notifications';
import { useTexts } from '../../shared/i18n/translate';
import { useWrite } from '../../shared/profiles/calls';
import { useToast } from '../../shared/ui/Toast';
import { requestDeletion, savePrefs } from './api';
import { texts } from './texts';

/** Like `useState` for one toggle. It moves at once, and moves back if the server refuses. */
export function useToggle(name, stored) {
  const t = useTexts(texts);
  const toast = useToast();
  const { mutate, isPending, variables } = useWrite(savePrefs, {
    // Quick taps reach the server in the order they were made.
    scope: { id: 'prefs' },
    onError: (error) =>
      toast(`${t('notSaved', { name: t(name) })} ${describeError(error)}`, { tone: 'bad' }),
  });
  return [isPending ? variables[name] : stored, (value) => mutate({ [name]: value })];
}

/** Read again whenever the app comes forward, as it does from the phone's settings. */
export function usePermission() {
  const toast = useToast();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: NotificationService.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  const ask = () => NotificationService.requestPermission().then(() => refetch());
  const allow = () => (permission === 'unasked' ? ask() : Linking.openSettings()).catch(toast);
  return { permission, allow };
}

export function useRequestDeletion() {
  const toast = useToast();
  return useWrite(requestDeletion, { onError: (error) => toast(error) });
}
