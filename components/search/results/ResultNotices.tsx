import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContentBanner } from '@/components/ui/ContentBanner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages, useToday } from '@/contexts/LanguageContext';
import { matchesFilters } from '@/domain/search/filters';
import type { ResultPage } from '@/hooks/useSearchResults';

import { NumberRecalls } from './NumberRecalls';

const MAX_LISTED_TERM_COUNT = 3;

function AddedTermsLine({ terms }: { terms: string[] }): ReactElement {
  const messages = useMessages().search.results;
  const listedTerms = terms.slice(0, MAX_LISTED_TERM_COUNT).map((term) => `‘${term}’`);
  return (
    <Text variant="caption" style={styles.addedTerms}>
      {messages.addedTerms(listedTerms.join(', '), terms.length - listedTerms.length)}
    </Text>
  );
}

/** Says how the server read the query. */
export function ResultNotices({ page }: { page: ResultPage }): ReactElement {
  const messages = useMessages().search.results;
  const today = useToday();
  const isOutsideFilters = page.items
    .slice(0, page.exactMatchCount)
    .some((record) => !matchesFilters(record, page.search.filters, today));
  return (
    <>
      {page.expandedTerms.length > 0 && <AddedTermsLine terms={page.expandedTerms} />}
      {isOutsideFilters && (
        <ContentBanner icon="information-circle" title={messages.outsideFilters} />
      )}
      <NumberRecalls recalls={page.recalls} />
    </>
  );
}

const styles = StyleSheet.create({
  addedTerms: { marginTop: -SPACING.sm, marginBottom: SPACING.md, pointerEvents: 'none' },
});
