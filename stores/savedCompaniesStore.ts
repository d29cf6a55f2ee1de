import {
  applyCompanyLookup,
  applyCompanyVisit,
  createSavedCompany,
  MAX_SAVED_COMPANIES,
  savedCompanySchema,
  type SavedCompany,
} from '@/domain/saved/savedCompany';
import { insertEntry, updateEntries } from '@/domain/saved/savedList';
import type { CompanyItem } from '@/integrations/api/generated';

import { createListSchema, createPersistedStore } from './persistence/createPersistedStore';

/** The most recently saved company is first. */
export const useSavedCompaniesStore = createPersistedStore('saved-companies', {
  companies: createListSchema(savedCompanySchema),
});

export function useSavedCompany(companyId: string): SavedCompany | undefined {
  return useSavedCompaniesStore((state) =>
    state.companies.find((saved) => saved.companyId === companyId),
  );
}

/** Returns false when the list is full. */
function insertCompany(company: SavedCompany, index: number): boolean {
  const { companies } = useSavedCompaniesStore.getState();
  if (companies.some((saved) => saved.companyId === company.companyId)) return true;
  if (companies.length >= MAX_SAVED_COMPANIES) return false;
  useSavedCompaniesStore.setState({ companies: insertEntry(companies, company, index) });
  return true;
}

function updateCompanies(
  items: CompanyItem[],
  update: (saved: SavedCompany, item: CompanyItem) => SavedCompany,
): void {
  const { companies } = useSavedCompaniesStore.getState();
  const updatedCompanies = updateEntries(companies, (saved) => {
    const item = items.find(({ id }) => id === saved.companyId);
    return item ? update(saved, item) : saved;
  });
  if (updatedCompanies !== companies)
    useSavedCompaniesStore.setState({ companies: updatedCompanies });
}

/** Returns false when the list is full. */
export function saveCompany(company: CompanyItem): boolean {
  return insertCompany(createSavedCompany(company, new Date()), 0);
}

/** Returns a function that restores the company, or returns false when the list is full by then. */
export function removeSavedCompany(company: SavedCompany): () => boolean {
  const { companies } = useSavedCompaniesStore.getState();
  const index = companies.findIndex((saved) => saved.companyId === company.companyId);
  useSavedCompaniesStore.setState({
    companies: companies.filter((saved) => saved.companyId !== company.companyId),
  });
  return () => insertCompany(company, index);
}

export function markCompanySeen(company: CompanyItem): void {
  updateCompanies([company], (saved) => applyCompanyVisit(saved, company, new Date()));
}

export function refreshSavedCompanies(items: CompanyItem[]): void {
  updateCompanies(items, applyCompanyLookup);
}
