import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatisticsBody } from '@/components/statistics/StatisticsBody';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RefetchErrorBanner } from '@/components/ui/RefetchErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Segments } from '@/components/ui/Segments';
import { Spinner } from '@/components/ui/Spinner';
import { SIZES } from '@/constants/sizes';
import { SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { STATISTICS_PERIODS, type StatisticsSelection } from '@/domain/statistics';
import { useStatistics } from '@/hooks/useStatistics';

export default function StatisticsScreen(): ReactElement {
  const { common, statistics } = useMessages();
  const [source, setSource] = useState<StatisticsSelection['source']>(null);
  const [period, setPeriod] = useState<StatisticsSelection['period']>('all');
  const query = useStatistics({ source, period });
  const sourceOptions = [null, ...SOURCES].map((value) => ({ value, label: value ?? common.all }));

  return (
    <Screen>
      <ScreenHeader title={common.tabs.statistics}>
        {query.isPlaceholderData && <Spinner style={styles.spinner} />}
      </ScreenHeader>
      <View style={styles.sources}>
        <Segments
          accessibilityLabel={statistics.source}
          options={sourceOptions}
          value={source}
          onChange={setSource}
        />
      </View>
      <ScreenScrollView testID="statistics" onRefresh={query.refetch}>
        <ChipGroup style={styles.periods}>
          {STATISTICS_PERIODS.map((value) => (
            <Chip
              key={value}
              label={statistics.periods[value]}
              isSelected={value === period}
              onPress={() => setPeriod(value)}
            />
          ))}
        </ChipGroup>
        <RefetchErrorBanner query={query} />
        <StatisticsBody query={query} onShowAllTime={() => setPeriod('all')} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget },
  sources: { paddingHorizontal: SPACING.gutter },
  periods: { paddingVertical: SPACING.md },
});
