import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyRow } from '@/components/companies/CompanyRow';
import { openCompany } from '@/components/navigation/links';
import { DividedCard } from '@/components/ui/DividedCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { findTermRanges } from '@/domain/search/highlights';
import type { SearchPage } from '@/integrations/api/generated';

export function MatchingCompanies({ page }: { page: SearchPage }): ReactElement | null {
  const messages = useMessages().search.results;
  const { recordSearch } = useSearchActions();
  if (page.companies.length === 0) return null;

  function handlePress(companyId: string): void {
    recordSearch();
    openCompany(companyId);
  }

  return (
    <View style={styles.section}>
      <Text accessibilityRole="header" weight="bold" color="textStrong">
        {messages.companies}
      </Text>
      <DividedCard>
        {page.companies.map((company) => (
          <CompanyRow
            key={company.id}
            company={company}
            highlights={findTermRanges(company.name, page.highlightTerms)}
            onPress={() => handlePress(company.id)}
          />
        ))}
      </DividedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap, paddingVertical: SPACING.cardGap },
});
