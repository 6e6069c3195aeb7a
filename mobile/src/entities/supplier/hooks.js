import { useQuery } from '@tanstack/react-query';
import { afterPaint } from '../../shared/afterPaint';
import { publicClient } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `{ supplier }`, which needs no session. Empty until it arrives, since nothing waits. */
export const useSupplierInfo = () =>
  useQuery({
    queryKey: ['supplier'],
    async queryFn() {
      await afterPaint();
      return (await publicClient.get(endpoints.supplier)).data;
    },
    staleTime: Infinity,
  }).data ?? {};
