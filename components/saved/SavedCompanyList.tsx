import type { ReactElement } from 'react';

import { CardList } from '@/components/ui/CardList';
import { useSavedRefresh } from '@/hooks/useSavedRefresh';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';

import { SavedCompanyRow } from './SavedCompanyRow';
import { SavedEmptyState } from './SavedEmptyState';

export function SavedCompanyList(): ReactElement {
  const companies = useSavedCompaniesStore((state) => state.companies);
  const refresh = useSavedRefresh();
  return (
    <CardList
      items={companies}
      keyExtractor={(saved) => saved.companyId}
      renderRow={(saved) => <SavedCompanyRow saved={saved} />}
      emptyState={<SavedEmptyState segment="companies" />}
      onRefresh={refresh}
    />
  );
}
