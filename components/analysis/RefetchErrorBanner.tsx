import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { getApiErrorKind } from '@/integrations/api/apiError';

type Props = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { isRefetchError: boolean; error: unknown; refetch: () => unknown };
};

/** Says that the content below it could not be refreshed. */
export function RefetchErrorBanner({ query }: Props): ReactElement | null {
  const { charts, common } = useMessages();
  if (!query.isRefetchError) return null;
  const kind = getApiErrorKind(query.error);
  return (
    <View style={styles.container}>
      <Banner
        icon={kind === 'offline' ? 'cloud-offline' : 'alert-circle'}
        title={common.errors[kind].title}
        message={charts.showingEarlierData}
        action={{ label: common.retry, onPress: () => query.refetch() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.cardGap } });
