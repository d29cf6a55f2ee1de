import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EdgeBackGesture } from '@/components/charts/EdgeBackGesture';
import { CompanyCharts } from '@/components/company/CompanyCharts';
import { CompanySkeleton } from '@/components/company/CompanySkeleton';
import { CompanySummary } from '@/components/company/CompanySummary';
import { NewRecordsSection } from '@/components/company/NewRecordsSection';
import { openResults } from '@/components/navigation/searchLinks';
import { RecordList } from '@/components/records/RecordList';
import { SaveCompanyButton } from '@/components/saved/SaveCompanyButton';
import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { IconButton } from '@/components/ui/IconButton';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { RefetchErrorBanner } from '@/components/ui/RefetchErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';
import { isUnseenRecord } from '@/domain/saved/savedCompany';
import { loadNextPage } from '@/hooks/paging';
import { useCompanyAnalysis } from '@/hooks/useCompanyAnalysis';
import { useCompanyVisit } from '@/hooks/useCompanyVisit';
import { useNewCompanyRecords } from '@/hooks/useNewCompanyRecords';

export default function CompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages();
  const query = useCompanyAnalysis(id);
  const analysis = query.data?.analysis;
  const previousVisit = useCompanyVisit(id, analysis);
  const newRecords = useNewCompanyRecords(previousVisit, analysis?.company);

  const header = analysis && (
    <>
      <RefetchErrorBanner query={query} />
      <CompanySummary company={analysis.company} />
      <NewRecordsSection records={newRecords} />
      <CompanyCharts analysis={analysis} />
      <SectionHeader
        title={messages.company.records}
        action={{
          label: messages.company.searchInCompany,
          onPress: () => openResults({ company: analysis.company }, { isFieldFocused: true }),
        }}
      />
    </>
  );
  const fallback = query.error ? (
    <ErrorStateView error={query.error} onRetry={query.refetch} />
  ) : (
    <CompanySkeleton />
  );

  return (
    <Screen>
      <EdgeBackGesture />
      <StackHeader title={messages.company.title}>
        {analysis && (
          <>
            <IconButton
              icon="git-compare-outline"
              label={messages.compare.open}
              onPress={() => router.navigate({ pathname: '/compare', params: { first: id } })}
            />
            <SaveCompanyButton company={analysis.company} />
          </>
        )}
      </StackHeader>
      <RecordList
        records={query.data?.records ?? []}
        getRowOptions={(record) => ({
          isNew: previousVisit && isUnseenRecord(record, previousVisit),
          hasCompanyLink: false,
        })}
        header={header}
        footer={<PagedListFooter query={query} />}
        emptyState={analysis ? null : fallback}
        onEndReached={() => loadNextPage(query)}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
