import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type {
  CertificationItem,
  CertificationPage,
  CompanyAnalysis,
} from '@/integrations/api/generated';
import { getServerTime } from '@/integrations/api/serverClock';

import { PAGED_REFETCH_OPTIONS } from './paging';

export type LoadedAnalysis = CompanyAnalysis & { loadedAt: number };

/** Only the first page has the analysis. */
type Page = { analysis?: LoadedAnalysis; records: CertificationPage };

type CompanyData = { analysis?: LoadedAnalysis; records: CertificationItem[] };

function joinPages({ pages }: InfiniteData<Page>): CompanyData {
  return { analysis: pages[0]?.analysis, records: pages.flatMap(({ records }) => records.items) };
}

/** One query holds the analysis and the later pages of records, so that they refresh together. */
export function useCompanyAnalysis(companyId: string): UseInfiniteQueryResult<CompanyData> {
  const apiClient = useApiClient();

  async function fetchPage(cursor: string | null, signal: AbortSignal): Promise<Page> {
    if (cursor !== null) {
      return { records: await apiClient.searchCertifications({ companyId, cursor }, signal) };
    }
    const analysis = await apiClient.getCompany(companyId, signal);
    const loadedAt = getServerTime().getTime();
    return { analysis: { ...analysis, loadedAt }, records: analysis.records };
  }

  return useInfiniteQuery({
    queryKey: ['company', companyId],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ records }) => records.nextCursor,
    select: joinPages,
    // A cached copy would mark a saved company as seen without showing its new records.
    gcTime: 0,
    ...PAGED_REFETCH_OPTIONS,
  });
}
