import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/saved/ExportButton';
import { SavedCompanyList } from '@/components/saved/SavedCompanyList';
import { SavedRecordList } from '@/components/saved/SavedRecordList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Segments } from '@/components/ui/Segments';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';
import { useSavedRecordsStore } from '@/stores/savedRecordsStore';

const SEGMENTS = ['records', 'companies'] as const;

export default function SavedScreen(): ReactElement {
  const segment = useLocalSearchParams().segment === 'companies' ? 'companies' : 'records';
  const messages = useMessages();
  const counts = {
    records: useSavedRecordsStore((state) => state.records.length),
    companies: useSavedCompaniesStore((state) => state.companies.length),
  };
  const options = SEGMENTS.map((value) => {
    const name = messages.saved[value].segment;
    return { value, label: counts[value] > 0 ? `${name} ${counts[value]}` : name };
  });

  return (
    <Screen>
      <ScreenHeader title={messages.common.tabs.saved}>
        {segment === 'records' && counts.records > 0 && <ExportButton />}
      </ScreenHeader>
      <View style={styles.segments}>
        <Segments
          options={options}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      {segment === 'records' ? <SavedRecordList /> : <SavedCompanyList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
