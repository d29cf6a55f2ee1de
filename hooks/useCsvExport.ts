import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useLanguage, useMessages, useToday } from '@/contexts/LanguageContext';
import { type CsvRow, formatCsv, MAX_EXPORT_ROW_COUNT } from '@/domain/csv';
import type { Sort } from '@/domain/search/search';
import type { ApiClient } from '@/integrations/api/apiClient';
import type { CertificationItem, SearchCriteria } from '@/integrations/api/generated';
import { shareCsvFile } from '@/integrations/exportFiles';
import { buildRecordRows, buildSavedRecordRows } from '@/locales/exportRows';
import { useSavedRecordsStore } from '@/stores/savedRecordsStore';
import { showToast } from '@/stores/toastStore';

const MAX_PAGE_SIZE = 100;

export type CsvExport = { exportCsv: () => void; isExporting: boolean };

type SortedCriteria = SearchCriteria & { sort: Sort };

function useCsvExport(fileLabel: string, loadRows: () => Promise<CsvRow[]>): CsvExport {
  const messages = useMessages();
  const today = useToday();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await shareCsvFile(`certradar-${fileLabel}-${today}.csv`, formatCsv(await loadRows()));
    },
    onError: () => showToast({ message: messages.export.failed }),
    // The default would pause an export while the device is offline.
    networkMode: 'always',
    gcTime: 0,
  });
  return { exportCsv: () => mutate(), isExporting: isPending };
}

async function fetchRecords(
  apiClient: ApiClient,
  criteria: SortedCriteria,
): Promise<{ records: CertificationItem[]; isTruncated: boolean }> {
  const records: CertificationItem[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && records.length < MAX_EXPORT_ROW_COUNT) {
    const limit = Math.min(MAX_PAGE_SIZE, MAX_EXPORT_ROW_COUNT - records.length);
    const page = await apiClient.searchCertifications({ ...criteria, cursor, limit });
    records.push(...page.items);
    cursor = page.nextCursor;
  }
  return { records, isTruncated: cursor !== null };
}

/** `isTruncated` holds from an export that the row limit cut until `criteria` change. */
export function useSearchExport(criteria: SortedCriteria): CsvExport & { isTruncated: boolean } {
  const apiClient = useApiClient();
  const language = useLanguage();
  const [truncatedCriteria, setTruncatedCriteria] = useState<SortedCriteria | null>(null);
  const csvExport = useCsvExport('search', async () => {
    const { records, isTruncated } = await fetchRecords(apiClient, criteria);
    setTruncatedCriteria(isTruncated ? criteria : null);
    return buildRecordRows(records, language);
  });
  return { ...csvExport, isTruncated: isEqual(truncatedCriteria, criteria) };
}

export function useSavedRecordsExport(): CsvExport {
  const language = useLanguage();
  return useCsvExport('saved', async () =>
    buildSavedRecordRows(useSavedRecordsStore.getState().records, language),
  );
}
