import type { Messages } from '@/locales/ko';

import { formatQuantity } from './plural';

export const chartsMessages: Messages['charts'] = {
  chartName: (title) => `${title} chart`,
  axisMonth: (month) => month,
  total: 'Total',
  noRecords: 'No records in this period',
  viewRecords: 'View records',
  shareTitles: { categories: 'By category', countries: 'By country' },
  shareHint: 'Tap to see records',
  groupedInOther: (count) => `${formatQuantity(count, 'record')} in Other`,
};
