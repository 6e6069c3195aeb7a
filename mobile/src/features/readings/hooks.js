import { useMemo } from 'react';
import { useRead, useWrite } from '../../shared/profiles/calls';
import { fetchReadings, sendReading } from './api';

export const useSendReading = () => useWrite(sendReading);

/** The stored readings, newest first, and the rest too once `older.refetch()` has fetched them. */
export function useReadingHistory(meterId, stored) {
  const older = useRead(['readings', meterId], (client) => fetchReadings(client, meterId), {
    enabled: false,
  });
  const readings = useMemo(() => {
    const byId = new Map([...(older.data ?? []), ...stored].map((each) => [each.id, each]));
    return [...byId.values()].sort((a, b) => Date.parse(b.readAt) - Date.parse(a.readAt));
  }, [older.data, stored]);
  return { readings, older };
}
