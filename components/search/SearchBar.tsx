import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { DebouncedSearchField } from './DebouncedSearchField';
import { FilterButton } from './filters/FilterButton';

export function SearchBar({ hasBackButton }: { hasBackButton: boolean }): ReactElement {
  const messages = useMessages().search;
  const isFieldNarrow = useIsCompactLayout() || hasBackButton;
  const actions = useSearchActions();
  const query = useSearchState((state) => state.search.query);
  const isFocusRequested = useSearchState((state) => state.isFocusRequested);
  const fieldRef = useRef<TextInput>(null);

  // Not `autoFocus`: the tab's field can mount while another tab is still on screen.
  useFocusEffect(
    useCallback(() => {
      if (!isFocusRequested) return;
      fieldRef.current?.focus();
      actions.setFocusRequested(false);
    }, [actions, isFocusRequested]),
  );

  return (
    <View style={[styles.bar, hasBackButton && styles.barWithBackButton]}>
      {hasBackButton && <BackButton />}
      <DebouncedSearchField
        ref={fieldRef}
        accessibilityLabel={messages.placeholder}
        placeholder={isFieldNarrow ? messages.shortPlaceholder : messages.placeholder}
        initialText={query}
        onEdit={actions.startTyping}
        onTextSettled={actions.setText}
        onSubmit={actions.recordSearch}
        style={styles.field}
      />
      <FilterButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  barWithBackButton: { paddingLeft: SPACING.inlineGap },
  field: { flex: 1, marginRight: SPACING.sm },
});
