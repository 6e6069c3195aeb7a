import { useQuery } from '@tanstack/react-query';
import { publicClient } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `{ supplier, demo }`, which need no session. Empty until they arrive, since nothing waits. */
export const useSupplierInfo = () =>
  useQuery({
    queryKey: ['supplier'],
    queryFn: async () => (await publicClient().get(endpoints.supplier)).data,
    staleTime: Infinity,
  }).data ?? {};
