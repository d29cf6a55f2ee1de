import { useShallow } from 'zustand/react/shallow';

import { countNewRecords } from '@/domain/saved/savedCompany';
import { getRecordChange, type SavedRecord } from '@/domain/saved/savedRecord';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';
import { useSavedRecordsStore } from '@/stores/savedRecordsStore';

import { useSavedRefresh } from './useSavedRefresh';

type SavedCompanyNews = { companyId: string; name: string; newCount: number };

/** Returns the saved records that changed status or were recalled since they were last opened. */
export function useSavedRecordNews(): SavedRecord[] {
  useSavedRefresh();
  return useSavedRecordsStore(
    useShallow((state) => state.records.filter((saved) => getRecordChange(saved) !== null)),
  );
}

/** Returns the saved companies that gained records since they were last opened. */
export function useSavedCompanyNews(): SavedCompanyNews[] {
  useSavedRefresh();
  return useSavedCompaniesStore((state) => state.companies)
    .map((saved) => ({
      companyId: saved.companyId,
      name: saved.name,
      newCount: countNewRecords(saved),
    }))
    .filter(({ newCount }) => newCount > 0);
}
