import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { CardList } from '@/components/ui/CardList';
import { countNewRecords } from '@/domain/saved/savedCompany';
import { useSavedRefresh } from '@/hooks/useSavedRefresh';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';

import { SavedCompanyRow } from './SavedCompanyRow';
import { SavedEmptyState } from './SavedEmptyState';

export function SavedCompanyList(): ReactElement {
  const companies = useSavedCompaniesStore((state) => state.companies);
  const refresh = useSavedRefresh();
  const [updatedCompanies, otherCompanies] = partition(
    companies,
    (saved) => countNewRecords(saved) > 0,
  );
  return (
    <CardList
      items={[...updatedCompanies, ...otherCompanies]}
      keyExtractor={(saved) => saved.companyId}
      renderRow={(saved) => <SavedCompanyRow saved={saved} />}
      emptyState={<SavedEmptyState segment="companies" />}
      onRefresh={refresh}
    />
  );
}
