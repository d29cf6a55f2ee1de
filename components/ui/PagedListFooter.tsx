import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

type Props = {
  /** The result of `useInfiniteQuery`. */
  query: {
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
};

export function PagedListFooter({ query }: Props): ReactElement | null {
  const { common } = useMessages();
  if (query.isFetchingNextPage) return <Spinner style={styles.footer} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <View aria-live="polite" style={styles.footer}>
      <Text variant="small" align="center">
        {common.nextPageFailed}
      </Text>
      <Button label={common.retry} size="md" onPress={() => query.fetchNextPage()} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
