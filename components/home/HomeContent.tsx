import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { findDelayedSources } from '@/domain/freshness';
import type { CachedHome } from '@/stores/cachedHomeStore';

import { CountGrid } from './CountGrid';
import { FreshnessLine } from './FreshnessLine';
import { ConnectionBanner, DelayBanner } from './HomeBanners';
import { LatestRecords } from './LatestRecords';
import { NewsCard } from './NewsCard';

type Props = {
  home: CachedHome;
  error: Error | null;
  checkedAt: number;
  isFetching: boolean;
  onRefresh: () => void;
};

export function HomeContent({
  home,
  error,
  checkedAt,
  isFetching,
  onRefresh,
}: Props): ReactElement {
  const messages = useMessages();
  const { empty } = messages.home;
  const { payload, fetchedAt } = home;
  const delayedSources = findDelayedSources(payload.sources, checkedAt);
  const isDelayed = delayedSources.length > 0;
  const connectionBanner = error && (
    <ConnectionBanner
      error={error}
      fetchedAt={fetchedAt}
      isRetrying={isFetching}
      onRetry={onRefresh}
    />
  );

  if (payload.recordCounts.total === 0) {
    return (
      <>
        <View style={styles.summary}>{connectionBanner}</View>
        <StateView
          icon="hourglass-outline"
          tone="accent"
          title={empty.title}
          message={empty.message}
          action={{
            label: isFetching ? messages.common.loading : empty.refresh,
            onPress: onRefresh,
          }}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.summary}>
        {connectionBanner}
        {isDelayed && <DelayBanner sources={delayedSources} />}
        <FreshnessLine
          date={payload.date}
          lastSyncedAt={payload.lastSyncedAt}
          isDelayed={isDelayed}
        />
        <CountGrid home={payload} />
        <NewsCard />
      </View>
      <LatestRecords home={payload} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.cardGap, paddingTop: SPACING.cardGap },
});
