import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openSearch } from '@/components/navigation/searchLinks';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages, useToday } from '@/contexts/LanguageContext';
import { isWeekend } from '@/domain/freshness';
import type { Home } from '@/integrations/api/generated';

import { CardPair } from './CardPair';
import { CountCard } from './CountCard';

export function CountGrid({ home }: { home: Home }): ReactElement {
  const labels = useMessages().home.counts;
  const { formatMonthDay } = useFormatters();
  const isToday = home.date === useToday();

  return (
    <>
      <CardPair>
        <CountCard
          label={isToday ? labels.today : labels.earlierDay(formatMonthDay(home.date))}
          counts={home.todayCounts}
          onPress={() =>
            openSearch(
              isToday ? { period: 'today' } : { dateRange: { from: home.date, to: home.date } },
            )
          }
        />
        <CountCard
          label={labels.week}
          counts={home.weekCounts}
          onPress={() => openSearch({ period: '1w' })}
        />
      </CardPair>
      <CardPair>
        <CountCard label={labels.records} counts={home.recordCounts} onPress={() => openSearch()} />
        <CountCard
          label={labels.companies}
          counts={home.companyCounts}
          onPress={() => router.navigate('/companies')}
        />
      </CardPair>
      {isToday && home.todayCounts.total === 0 && (
        <Text variant="small" align="center">
          {isWeekend(home.date) ? labels.noneOnWeekend : labels.noneYetToday}
        </Text>
      )}
    </>
  );
}
