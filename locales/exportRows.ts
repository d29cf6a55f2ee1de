/** The rows of an exported file, with headers and labels in the app's language. */
import type { CsvRow } from '@/domain/csv';
import { getKstDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import type { SavedRecord } from '@/domain/saved/savedRecord';
import type { CertificationItem } from '@/integrations/api/generated';

import { MESSAGES } from '.';
import { getCountryName } from './countries';
import type { Messages } from './ko';

type Column = keyof Messages['export']['columns'];

const RECORD_COLUMNS = [
  'source',
  'certNumber',
  'productName',
  'modelName',
  'derivedModels',
  'company',
  'manufacturer',
  'country',
  'category',
  'certDate',
  'status',
  'recall',
] as const;
const SAVED_RECORD_COLUMNS = [...RECORD_COLUMNS, 'note', 'savedDate', 'officialUrl'] as const;

type RecordCells = Record<(typeof RECORD_COLUMNS)[number], string | null>;

function buildRecordCells(record: CertificationItem, language: Language): RecordCells {
  const {
    common,
    export: { activeStatuses },
  } = MESSAGES[language];
  return {
    ...record,
    derivedModels: record.derivedModels.join(', '),
    company: record.companyName,
    country: record.countryOfOrigin && getCountryName(record.countryOfOrigin, language),
    category: common.categories[record.category],
    status: record.statusReason
      ? common.statusReasons[record.statusReason]
      : activeStatuses[record.source],
    recall: record.isRecalled ? common.recalled : null,
  };
}

function buildRows<Name extends Column>(
  columns: readonly Name[],
  entries: Record<Name, string | null>[],
  language: Language,
): CsvRow[] {
  const headers: Record<Name, string> = MESSAGES[language].export.columns;
  return [headers, ...entries].map((cells) => columns.map((column) => cells[column]));
}

export function buildRecordRows(records: CertificationItem[], language: Language): CsvRow[] {
  const entries = records.map((record) => buildRecordCells(record, language));
  return buildRows(RECORD_COLUMNS, entries, language);
}

export function buildSavedRecordRows(savedRecords: SavedRecord[], language: Language): CsvRow[] {
  const entries = savedRecords.map(({ snapshot, note, savedAt, isListed }) => ({
    ...buildRecordCells(snapshot, language),
    ...(!isListed && { status: MESSAGES[language].saved.noLongerListed }),
    note,
    savedDate: getKstDate(savedAt),
    officialUrl: snapshot.officialUrl,
  }));
  return buildRows(SAVED_RECORD_COLUMNS, entries, language);
}
