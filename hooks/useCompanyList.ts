import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { CompanyItem, CompanyPage } from '@/integrations/api/generated';

import { PAGED_REFETCH_OPTIONS } from './paging';

/** The order is by count, so a company can repeat when its count changes between two pages. */
function joinPages({ pages }: InfiniteData<CompanyPage>): CompanyItem[] {
  return uniqBy(
    pages.flatMap(({ items }) => items),
    'id',
  );
}

/** Lists the companies that match `text`, largest first. Earlier rows stay while typing. */
export function useCompanyList(text: string): UseInfiniteQueryResult<CompanyItem[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: ['companies', text],
    queryFn: ({ pageParam, signal }) =>
      apiClient.listCompanies({ q: text, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    // The matches of an earlier text would pass for the list of all companies.
    placeholderData: text ? keepPreviousData : undefined,
    // A cached list would reload all of its pages when it is opened again.
    gcTime: 0,
    ...PAGED_REFETCH_OPTIONS,
  });
}
