import type { ReactElement } from 'react';

import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import type { CompanyItem } from '@/integrations/api/generated';
import { removeSavedCompany, saveCompany, useSavedCompany } from '@/stores/savedCompaniesStore';

import { BookmarkButton } from './BookmarkButton';

export function SaveCompanyButton({ company }: { company: CompanyItem }): ReactElement {
  const saved = useSavedCompany(company.id);
  const { reportSave, reportRemoval } = useSaveFeedback('companies');

  function toggleSaved(): void {
    if (saved) reportRemoval(removeSavedCompany(saved));
    else reportSave(saveCompany(company));
  }

  return <BookmarkButton segment="companies" isSaved={saved !== undefined} onPress={toggleSaved} />;
}
