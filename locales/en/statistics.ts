import { formatCount } from '@/domain/numberFormat';
import type { Messages } from '@/locales/ko';

const PREVIOUS_PERIODS = { '1m': 'previous month', '3m': 'previous 3 months' };

export const statisticsMessages: Messages['statistics'] = {
  source: 'Source',
  periods: { all: 'All time', '1m': '1 month', '3m': '3 months' },
  trendTitles: {
    day: 'Daily registrations',
    week: 'Weekly registrations',
    year: 'Yearly registrations',
  },
  year: (year) => year,
  change: (period, percent) => `${percent} vs ${PREVIOUS_PERIODS[period]}`,
  growingCategories: 'Categories that grew most',
  growth: (previousCount, count) => `From ${formatCount(previousCount)} to ${formatCount(count)}`,
  ranking: (count) => `Top ${count} companies`,
  emptyPeriod: {
    title: 'No records in this period',
    message: 'Try a longer period.',
    action: 'Show all time',
  },
  emptySource: {
    title: 'No statistics yet',
    message: 'They appear here once records have been collected.',
    action: 'Refresh',
  },
};
