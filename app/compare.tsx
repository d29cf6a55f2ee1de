import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeBackGesture } from '@/components/charts/EdgeBackGesture';
import { CompanySearch } from '@/components/companies/CompanySearch';
import { Comparison } from '@/components/compare/Comparison';
import { SavedCompanyOptions } from '@/components/compare/SavedCompanyOptions';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

function setSecondCompany(companyId: string | undefined): void {
  router.setParams({ second: companyId });
}

/** Compares the companies `first` and `second`, and asks for the second while it is missing. */
export default function CompareScreen(): ReactElement {
  const { first, second } = useLocalSearchParams<{ first?: string; second?: string }>();
  const { compare } = useMessages();
  if (!first) return <Redirect href="/companies" />;
  if (!second) {
    return (
      <Screen>
        <StackHeader title={compare.pickerTitle} />
        <CompanySearch
          excludedId={first}
          onSelect={setSecondCompany}
          suggestions={<SavedCompanyOptions excludedId={first} onSelect={setSecondCompany} />}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <EdgeBackGesture />
      <StackHeader title={compare.title}>
        <View style={styles.action}>
          <TextButton label={compare.change} onPress={() => setSecondCompany(undefined)} />
        </View>
      </StackHeader>
      <Comparison firstId={first} secondId={second} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { padding: SPACING.md } });
