import { useHome, useMeter, useMeterDetail } from '../../entities/meter/hooks';
import { useRead, useShareFile } from '../../shared/profiles/calls';
import { fetchBills, fetchPdf } from './api';

/**
 * Every bill of a meter, from the server. The key follows the `stored` ones, so that a list from
 * before a payment or a new bill is never shown after it.
 */
export const useAllBills = (meterId, stored, enabled) =>
  useRead(['bills', meterId, stored], (client) => fetchBills(client, meterId), { enabled });

/** A query for `{ bill, meter, home }`. Only a bill that the phone does not hold is asked for. */
export function useBill({ meterId, billId }) {
  const home = useHome();
  const meter = useMeter(meterId);
  const detail = useMeterDetail(meterId);
  const pick = (bills) => bills?.find(({ id }) => id === billId);
  const stored = pick(detail.data?.bills);
  const all = useAllBills(meterId, detail.data?.bills, Boolean(detail.data) && !stored);

  const missing = [home, meter, detail].find(({ data }) => !data);
  if (missing) return missing;
  const bill = stored ?? pick(all.data);
  if (bill) return { data: { bill, meter: meter.data, home: home.data } };
  const { error, isFetching, isPaused, refetch } = all;
  return { data: all.data && !isFetching ? null : undefined, error, isFetching, isPaused, refetch };
}

export const useOpenPdf = () => useShareFile(fetchPdf);
