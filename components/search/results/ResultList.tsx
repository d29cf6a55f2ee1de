import memoize from 'lodash/memoize';
import { type ReactElement, useMemo } from 'react';

import { RecordList } from '@/components/records/RecordList';
import type { RecordRowOptions } from '@/components/records/RecordRow';
import { ContentBanner } from '@/components/ui/ContentBanner';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { RefetchErrorBanner } from '@/components/ui/RefetchErrorBanner';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import { explainExactNumber, explainMatch } from '@/domain/search/matches';
import { isNewRecord } from '@/domain/search/savedSearch';
import { getSearchId } from '@/domain/search/search';
import { loadNextPage } from '@/hooks/paging';
import { useSearchExport } from '@/hooks/useCsvExport';
import { type ResultPage, type SearchResults, useSearchCriteria } from '@/hooks/useSearchResults';
import type { CertificationItem, SearchCount } from '@/integrations/api/generated';
import type { Messages } from '@/locales/ko';

import { MatchingCompanies } from './MatchingCompanies';
import { NewRecordsBanner } from './NewRecordsBanner';
import { ResultNotices } from './ResultNotices';
import { ResultSummary } from './ResultSummary';
import { buildRowOptions } from './rowOptions';

type Props = SearchResults & {
  firstPage: ResultPage;
  count: SearchCount | undefined;
  previousVisitAt: string | null;
  onRefresh: () => Promise<void>;
};

function buildMatchOptions(
  record: CertificationItem,
  firstPage: ResultPage,
  messages: Messages,
): RecordRowOptions {
  const { items, exactMatchCount, search, highlightTerms } = firstPage;
  if (!items.slice(0, exactMatchCount).includes(record)) {
    return buildRowOptions(explainMatch(record, search.query, highlightTerms), messages);
  }
  const badge = { label: messages.search.results.exactNumber, tone: 'accent' } as const;
  return { ...buildRowOptions(explainExactNumber(record), messages), badge };
}

export function ResultList({
  query,
  firstPage,
  records,
  isOutdated,
  count,
  previousVisitAt,
  onRefresh,
}: Props): ReactElement {
  const messages = useMessages();
  const { recordSearch } = useSearchActions();
  const sort = useSearchState((state) => state.sort);
  const { isTruncated, ...csvExport } = useSearchExport({ ...useSearchCriteria(), sort });
  // The list asks again for the options of every mounted row whenever a page loads.
  const getMatchOptions = useMemo(
    () => memoize((record: CertificationItem) => buildMatchOptions(record, firstPage, messages)),
    [firstPage, messages],
  );

  const header = (
    <>
      <MatchingCompanies page={firstPage} />
      <ResultSummary
        count={query.hasNextPage ? count : { count: records.length, isCapped: false }}
        isOutdated={isOutdated}
        {...csvExport}
      />
      <ResultNotices page={firstPage} />
      {previousVisitAt !== null && <NewRecordsBanner previousVisitAt={previousVisitAt} />}
      {/* A toast would expire while the user is in the app that received the file. */}
      {isTruncated && (
        <ContentBanner tone="warning" icon="download" {...messages.export.truncated} />
      )}
      <RefetchErrorBanner query={query} onRetry={onRefresh} />
    </>
  );
  return (
    <RecordList
      records={records}
      getRowOptions={(record) => ({
        ...getMatchOptions(record),
        isNew: previousVisitAt !== null && isNewRecord(record, previousVisitAt),
      })}
      header={header}
      footer={<PagedListFooter query={query} />}
      scrollResetKey={getSearchId(firstPage.search) + firstPage.sort}
      onEndReached={() => loadNextPage(query)}
      onOpenRecord={recordSearch}
      onRefresh={onRefresh}
    />
  );
}
