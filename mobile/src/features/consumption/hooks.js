import { timelineOf } from '@utility-account/rules/consumption/timeline.js';
import { useMemo } from 'react';
import { useMeterDetail } from '../../entities/meter/hooks';
import { useToday } from '../../shared/today';

const entriesOf = ({ consumption }) => consumption.entries;

/** A meter's timeline from the stored snapshot, as a query for `QueryView`. */
export function useTimeline({ id, contract }) {
  const query = useMeterDetail(id, entriesOf);
  const today = useToday();
  const entries = query.data;
  const data = useMemo(
    () => entries && timelineOf(contract, entries, today),
    [contract, entries, today],
  );
  return { ...query, data };
}
