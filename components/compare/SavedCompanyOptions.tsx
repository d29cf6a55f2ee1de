import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CompanyRow } from '@/components/companies/CompanyRow';
import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMessages } from '@/contexts/LanguageContext';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';

type Props = { excludedId: string; onSelect: (companyId: string) => void };

export function SavedCompanyOptions({ excludedId, onSelect }: Props): ReactElement | null {
  const messages = useMessages();
  const savedCompanies = useSavedCompaniesStore((state) => state.companies);
  const options = savedCompanies.filter(({ companyId }) => companyId !== excludedId);
  if (options.length === 0) return null;
  return (
    <View testID="saved-companies">
      <SectionHeader title={messages.compare.savedCompanies} />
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
  );
}
