import { formatCount } from '@/domain/numberFormat';
import type { Messages } from '@/locales/ko';

import { formatQuantity } from './plural';

export const homeMessages: Messages['home'] = {
  searchPlaceholder: 'Model or certification number',

  updatedAt: (time) => `Updated ${time} KST`,
  neverUpdated: 'Not updated yet',
  offline: (time) => `Offline, showing data from ${time}`,
  showingCachedData: (time) => `Showing data from ${time}.`,
  delay: {
    title: 'Data may be delayed',
    lastSynced: (source, time) => `Last daily ${source} update: ${time}`,
    neverSynced: (source) => `${source} has had no daily update yet.`,
  },

  counts: {
    today: 'New today',
    earlierDay: (date) => `New on ${date}`,
    week: 'New this week',
    records: 'Total records',
    companies: 'Total companies',
    noneOnWeekend: 'Almost nothing is registered on weekends.',
    noneYetToday: 'No records yet today.',
  },

  news: {
    title: 'New for you',
    recordChanges: { recalled: 'Recalled since saved', statusChanged: 'Changed since saved' },
    newRecords: (count) => `${count} new`,
    showMore: (count) => `Show ${formatCount(count)} more`,
  },

  latest: {
    title: 'Latest registrations',
    majorBrands: 'Major brands',
    noMajorBrandsTitle: 'Nothing from major brands yet',
    noMajorBrandsMessage: 'Their new certifications will appear here.',
    showAllBrands: 'Show all brands',
    newRecords: (count) => formatQuantity(count, 'new record'),
  },

  empty: {
    title: 'No records yet',
    message: 'RRA and KC certifications appear here once the first collection has finished.',
    refresh: 'Refresh',
  },
};
