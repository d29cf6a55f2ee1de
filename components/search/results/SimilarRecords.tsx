import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordCard } from '@/components/records/RecordCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { explainSimilarity, findModelPrefix } from '@/domain/search/matches';
import type { ResultPage } from '@/hooks/useSearchResults';

import { buildRowOptions } from './rowOptions';

/** Look-alikes, under their own heading: they may well be other products. */
export function SimilarRecords({ page }: { page: ResultPage }): ReactElement | null {
  const messages = useMessages();
  const { similarModels, similarNumbers } = messages.search.empty;
  const { recordSearch } = useSearchActions();
  if (page.similarItems.length === 0) return null;

  const typedText = page.certNumber ?? page.search.query;
  const isRetailCode = page.similarItems.every((record) => findModelPrefix(record, typedText));
  return (
    <View style={styles.section}>
      <Text accessibilityRole="header" variant="section">
        {isRetailCode ? similarModels : similarNumbers}
      </Text>
      <RecordCard
        records={page.similarItems}
        getRowOptions={(record) => buildRowOptions(explainSimilarity(record, typedText), messages)}
        onOpenRecord={recordSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
