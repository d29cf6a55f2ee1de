import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CompanyRow } from '@/components/companies/CompanyRow';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { DividedCard } from '@/components/ui/DividedCard';
import { useMessages } from '@/contexts/LanguageContext';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';

const COLLAPSED_COUNT = 5;

type Props = { excludedId: string; onSelect: (companyId: string) => void };

export function SavedCompanyOptions({ excludedId, onSelect }: Props): ReactElement {
  const messages = useMessages();
  const savedCompanies = useSavedCompaniesStore((state) => state.companies);
  return (
    <CollapsibleSection
      title={messages.compare.savedCompanies}
      items={savedCompanies.filter(({ companyId }) => companyId !== excludedId)}
      collapsedCount={COLLAPSED_COUNT}
      renderItems={(options) => (
        <View testID="saved-companies">
          <DividedCard>
            {options.map((saved) => (
              <CompanyRow
                key={saved.companyId}
                company={saved}
                onPress={() => onSelect(saved.companyId)}
              />
            ))}
          </DividedCard>
        </View>
      )}
    />
  );
}
