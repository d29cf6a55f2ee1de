import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchState } from '@/contexts/SearchContext';

import { CategoryTiles } from './CategoryTiles';
import { LabelGuide } from './LabelGuide';
import { RecentSearches } from './RecentSearches';
import { SavedSearches } from './SavedSearches';

/** What Search shows until there is something to run. */
export function SearchStart(): ReactElement {
  const messages = useMessages().search;
  const hasQuery = useSearchState((state) => state.search.query !== '');
  return (
    <ScreenScrollView>
      {hasQuery && (
        <Text aria-live="polite" variant="caption" style={styles.hint}>
          {messages.queryTooShort}
        </Text>
      )}
      <SavedSearches />
      <RecentSearches />
      <CategoryTiles />
      <LabelGuide />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // Drawn in the gap above the first section, so that the first keystroke moves nothing.
  hint: { marginBottom: -TEXT_VARIANTS.caption.lineHeight, paddingLeft: SPACING.rowPadding },
});
