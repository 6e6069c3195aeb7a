import { useCallback, useMemo } from 'react';
import { meterEntry } from '../../shared/profiles/budget';
import { useStored, useStoredMany } from '../../shared/profiles/stored';

// Each of these reads the profile's stored snapshot, and makes no request of its own.

/** `{ meters, totalDebtCents, unreadMessages, user, prefs, supplier, paymentsRecordedThrough }` */
export const useHome = (select) => useStored('home', select);

export const useMeter = (meterId) =>
  useHome(useCallback(({ meters }) => meters.find(({ id }) => id === meterId), [meterId]));

/** `{ consumption, bills, hasOlderBills, readings, hasOlderReadings, hasOpenTransfer }` */
export const useMeterDetail = (meterId, select) => useStored(meterEntry(meterId), select);

/** The details of several meters, in their order and null if missing; undefined while being read. */
export const useMeterDetails = (meters) =>
  useStoredMany(useMemo(() => meters.map(({ id }) => meterEntry(id)), [meters]));
