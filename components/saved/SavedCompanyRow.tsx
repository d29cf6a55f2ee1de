import { memo, type ReactElement } from 'react';

import { CompanyRow } from '@/components/companies/CompanyRow';
import { openCompany } from '@/components/navigation/links';
import { useMessages } from '@/contexts/LanguageContext';
import { countNewRecords, type SavedCompany } from '@/domain/saved/savedCompany';
import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import { removeSavedCompany } from '@/stores/savedCompaniesStore';

import { SwipeToDelete } from './SwipeToDelete';

type Props = { saved: SavedCompany };

export const SavedCompanyRow = memo(function SavedCompanyRow({ saved }: Props): ReactElement {
  const messages = useMessages();
  const { reportRemoval } = useSaveFeedback('companies');
  const newCount = countNewRecords(saved);
  const deleteCompany = (): void => reportRemoval(removeSavedCompany(saved));
  return (
    <SwipeToDelete onDelete={deleteCompany}>
      <CompanyRow
        company={saved}
        onPress={() => openCompany(saved.companyId)}
        badgeLabel={newCount > 0 ? messages.saved.newSinceLastVisit(newCount) : undefined}
        gestureAction={{ label: messages.common.delete, onPress: deleteCompany }}
      />
    </SwipeToDelete>
  );
});
