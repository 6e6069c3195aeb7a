import { useRead, useShareFile } from '../../shared/profiles/calls';
import { useToast } from '../../shared/ui/Toast';
import { fetchDocument, fetchSolar } from './api';

/** Fetched on each visit, since linking a meter can bring a project with it. */
export const useSolar = () => useRead(['solar'], fetchSolar, { staleTime: 0 });

export function useOpenDocument() {
  const toast = useToast();
  return useShareFile(fetchDocument, { onError: (error) => toast(error) });
}
