import { useTexts } from '../../shared/i18n/translate';
import { useRead, useWrite } from '../../shared/profiles/calls';
import { useToast } from '../../shared/ui/Toast';
import { fetchGuests, inviteGuest, revokeGuest } from './api';
import { texts } from './texts';

const keyOf = (meterId) => ['guests', meterId];

export const useGuests = (meterId) =>
  useRead(keyOf(meterId), (client) => fetchGuests(client, meterId), { staleTime: 0 });

export function useInvite(meterId) {
  const t = useTexts(texts);
  const toast = useToast();
  return useWrite((client, body) => inviteGuest(client, meterId, body), {
    refresh: false,
    invalidates: [keyOf(meterId)],
    onSuccess: (answer, { email }) => toast(t('sent', { email })),
  }).mutateAsync;
}

export function useRevoke(meterId) {
  const t = useTexts(texts);
  const toast = useToast();
  return useWrite((client, guestId) => revokeGuest(client, meterId, guestId), {
    refresh: false,
    invalidates: [keyOf(meterId)],
    onSuccess: () => toast(t('revoked')),
    onError: (error) => toast(error),
  });
}
