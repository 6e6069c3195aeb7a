import { attemptParams } from '../../entities/code/attempt';
import { setDraft } from '../../shared/form/useDraftForm';
import { useOnward } from '../../shared/form/useOnward';
import { useTexts } from '../../shared/i18n/translate';
import { useRead, useWrite } from '../../shared/profiles/calls';
import { useStage } from '../../shared/profiles/hooks';
import { useToast } from '../../shared/ui/Toast';
import { confirmLink, fetchOffered, link, linkByCode, linkOffered, resendLinkCode } from './api';
import { texts } from './texts';

export const DRAFTS = { numbers: 'linkMeter', code: 'linkCode' };
const OFFERED = ['offeredMeters'];

export const useOfferedMeters = () => useRead(OFFERED, fetchOffered).data ?? [];

/** After a link: on to the customer's other meters if any are `offered`, else Home. */
function useFinish() {
  const t = useTexts(texts);
  const toast = useToast();
  const onward = useOnward();
  const stage = useStage();
  return ({ offered = [], meters }) => {
    for (const name of Object.values(DRAFTS)) setDraft(stage, name, undefined);
    stage.queryClient.setQueryData(OFFERED, offered);
    if (offered.length > 0) return onward.popTo('LinkMeter', { isOffering: true });
    toast(t(meters?.length > 1 ? 'linkedMany' : 'linked'));
    return onward.popTo('Home');
  };
}

/** A function that links by the numbers on a bill, or moves on to the code that must come first. */
export function useLink() {
  const onward = useOnward();
  const finish = useFinish();
  const onSuccess = (answer) =>
    answer.attemptId
      ? onward.navigate('ConfirmLink', attemptParams(answer, answer.sentTo))
      : finish(answer);
  return useWrite(link, { onSuccess }).mutateAsync;
}

export const useConfirmLink = () => useWrite(confirmLink, { onSuccess: useFinish() }).mutateAsync;

export const useResendLinkCode = () => useWrite(resendLinkCode, { refresh: false }).mutateAsync;

export const useLinkByCode = () => useWrite(linkByCode, { onSuccess: useFinish() }).mutateAsync;

/** A mutation that takes `{ ids }` from among `offered`. */
export function useLinkOffered(offered) {
  const finish = useFinish();
  return useWrite(linkOffered, {
    onSuccess: ({ meters }, { ids }) =>
      finish({ meters, offered: offered.filter(({ id }) => !ids.includes(id)) }),
  });
}
