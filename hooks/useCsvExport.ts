import { useMutation } from '@tanstack/react-query';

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

type CsvExport = { exportCsv: () => void; isExporting: boolean };

type ExportContent = { rows: CsvRow[]; isTruncated: boolean };

type SortedCriteria = SearchCriteria & { sort: Sort };

function useCsvExport(fileLabel: string, loadContent: () => Promise<ExportContent>): CsvExport {
  const messages = useMessages();
  const today = useToday();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { rows, isTruncated } = await loadContent();
      await shareCsvFile(`certradar-${fileLabel}-${today}.csv`, formatCsv(rows));
      // Shown after the share sheet, which would cover it.
      if (isTruncated) showToast({ message: messages.export.truncated });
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

export function useSearchExport(criteria: SortedCriteria): CsvExport {
  const apiClient = useApiClient();
  const language = useLanguage();
  return useCsvExport('search', async () => {
    const { records, isTruncated } = await fetchRecords(apiClient, criteria);
    return { rows: buildRecordRows(records, language), isTruncated };
  });
}

export function useSavedRecordsExport(): CsvExport {
  const language = useLanguage();
  return useCsvExport('saved', async () => ({
    rows: buildSavedRecordRows(useSavedRecordsStore.getState().records, language),
    isTruncated: false,
  }));
}
