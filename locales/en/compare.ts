import type { Messages } from '@/locales/ko';

export const compareMessages: Messages['compare'] = {
  title: 'Compare',
  open: 'Compare with another company',
  pickerTitle: 'Compare with',
  savedCompanies: 'Saved companies',
  change: 'Change company',
  firstRecord: 'First',
  latestRecord: 'Latest',
};
