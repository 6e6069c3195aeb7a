import { useRef } from 'react';
import { useTexts } from '../../shared/i18n/translate';
import { useRead, useWrite } from '../../shared/profiles/calls';
import { useStage } from '../../shared/profiles/hooks';
import { useToast } from '../../shared/ui/Toast';
import { fetchRequests, sendRequest } from './api';
import { texts } from './texts';

const queryKey = ['requests'];

/** `{ requests, currentAddress, needsLinkCode }`, new on each visit: people come for the answer. */
export const useRequests = () => useRead(queryKey, fetchRequests, { staleTime: 0 });

/** The same values get the same key, by which the server knows a retry. Edited ones get another. */
function useSubmissionKey() {
  const last = useRef({});
  return (values) => {
    const content = JSON.stringify(values);
    if (content !== last.current.content) {
      last.current = { content, key: `${Date.now()}-${Math.random()}` };
    }
    return last.current.key;
  };
}

/** Answers `send(values)`, which puts the new request at the head of the list. */
export function useSendRequest(type) {
  const t = useTexts(texts);
  const toast = useToast();
  const keyFor = useSubmissionKey();
  const { queryClient } = useStage();
  const { mutateAsync } = useWrite(sendRequest, {
    // The Contract tab reads of an open transfer in the snapshot.
    refresh: type === 'ownershipTransfer',
    onSuccess(request) {
      queryClient.setQueryData(
        queryKey,
        (known) =>
          known && {
            ...known,
            requests: [request, ...known.requests.filter(({ id }) => id !== request.id)],
          },
      );
      toast(t('sent'));
    },
    onError({ status }) {
      // A conflict is with an open request that the list does not show yet.
      if (status === 409) queryClient.invalidateQueries({ queryKey });
    },
  });
  return (values) => mutateAsync({ type, submissionKey: keyFor(values), ...values });
}
