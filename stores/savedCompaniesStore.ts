import {
  applyCompanyLookup,
  applyCompanyVisit,
  createSavedCompany,
  MAX_SAVED_COMPANIES,
  savedCompanySchema,
  type SavedCompany,
} from '@/domain/saved/savedCompany';
import type { CompanyItem } from '@/integrations/api/generated';
import { getServerTime } from '@/integrations/api/serverClock';

import { createPersistedList } from './persistence/createPersistedList';

const persistedList = createPersistedList({
  name: 'saved-companies',
  field: 'companies',
  entrySchema: savedCompanySchema,
  getId: (saved) => saved.companyId,
  maxCount: MAX_SAVED_COMPANIES,
});

/** The most recently saved company is first. */
export const useSavedCompaniesStore = persistedList.store;

export function useSavedCompany(companyId: string): SavedCompany | undefined {
  return useSavedCompaniesStore((state) =>
    state.companies.find((saved) => saved.companyId === companyId),
  );
}

/** Returns false when the list is full. */
export function saveCompany(company: CompanyItem): boolean {
  return persistedList.insertEntry(createSavedCompany(company, getServerTime()));
}

export const removeSavedCompany = persistedList.removeEntry;

export function markCompanySeen(company: CompanyItem, seenAt: Date): void {
  persistedList.updateEntries((saved) =>
    saved.companyId === company.id ? applyCompanyVisit(saved, company, seenAt) : saved,
  );
}

export function refreshSavedCompanies(items: CompanyItem[]): void {
  persistedList.updateEntries((saved) => {
    const item = items.find(({ id }) => id === saved.companyId);
    return item ? applyCompanyLookup(saved, item) : saved;
  });
}
