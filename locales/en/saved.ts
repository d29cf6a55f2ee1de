import { formatCount } from '@/domain/numberFormat';
import { MAX_NOTE_LENGTH } from '@/domain/saved/note';
import { MAX_SAVED_COMPANIES } from '@/domain/saved/savedCompany';
import { MAX_SAVED_RECORDS } from '@/domain/saved/savedRecord';
import type { Messages } from '@/locales/ko';

export const savedMessages: Messages['saved'] = {
  manage: 'Manage',
  noLongerListed: 'No longer listed',
  changes: {
    recalled: 'Recalled since you saved it',
    statusChanged: 'Status changed since you saved it',
  },
  newSinceLastVisit: (count) => `New since last visit · ${formatCount(count)}`,
  records: {
    segment: 'Records',
    save: 'Save record',
    unsave: 'Unsave record',
    saved: 'Record saved',
    removed: 'Record removed',
    limitReached: `You can save up to ${MAX_SAVED_RECORDS} records. Remove one first.`,
    emptyTitle: 'Nothing saved yet.',
    emptyMessage: 'Tap the bookmark on any record.',
    emptyAction: 'Find certifications',
  },
  companies: {
    segment: 'Companies',
    save: 'Save company',
    unsave: 'Unsave company',
    saved: 'Company saved',
    removed: 'Company removed',
    limitReached: `You can save up to ${MAX_SAVED_COMPANIES} companies. Remove one first.`,
    emptyTitle: 'No companies saved yet.',
    emptyMessage: 'Tap the bookmark on a company to follow its new records here.',
    emptyAction: 'Find companies',
  },
  note: {
    title: 'Note',
    add: 'Add note',
    edit: 'Edit note',
    empty: 'No note yet',
    placeholder: 'Something to remember about this record',
    privacy: 'Notes stay on this device',
    tooLong: `A note can have up to ${MAX_NOTE_LENGTH} characters`,
    save: 'Save note',
    openDetail: 'View details',
    discardQuestion: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
};
