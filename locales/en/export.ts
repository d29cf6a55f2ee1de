import { MAX_EXPORT_ROW_COUNT } from '@/domain/csv';
import { formatCount } from '@/domain/numberFormat';
import type { Messages } from '@/locales/ko';

import { detailMessages } from './detail';

export const exportMessages: Messages['export'] = {
  savedRecords: 'Export saved records',
  searchResults: 'Export results',
  failed: 'Could not export. Try again.',
  truncated: {
    title: `The file holds only the first ${formatCount(MAX_EXPORT_ROW_COUNT)} records`,
    message: 'Use filters to export the rest.',
  },
  activeStatuses: detailMessages.activeStatuses,
  columns: {
    source: 'Source',
    certNumber: 'Certification number',
    productName: 'Product',
    modelName: 'Model',
    derivedModels: 'Derived models',
    company: 'Company',
    manufacturer: 'Manufacturer',
    country: 'Country of origin',
    category: 'Category',
    certDate: 'Certification date',
    status: 'Status',
    recall: 'Recall',
    note: 'Note',
    savedDate: 'Date saved',
    officialUrl: 'Official record',
  },
};
