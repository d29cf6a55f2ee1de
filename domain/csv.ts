/** Writes CSV that a spreadsheet opens with each value as it was written. */

/** The most rows that one export of search results holds. */
export const MAX_EXPORT_ROW_COUNT = 1000;

// Without it, Korean Excel decodes the file as CP949.
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^\s*[=+\-@]/;
// Excel would show these models as numbers or dates: 0012 as 12, 21E5 as 2.10E+06, 3-1 as March 1.
const NUMERIC_CODE = /^\d[\d.,:/E-]*$/i;
const UNALTERED_VALUE = /^([1-9]\d{0,10}|\d{4}-\d{2}-\d{2})$/;

function protectText(value: string): string {
  if (FORMULA.test(value)) return `'${value}`;
  return NUMERIC_CODE.test(value) && !UNALTERED_VALUE.test(value) ? `\t${value}` : value;
}

function formatCell(value: string | null): string {
  return `"${protectText(value ?? '').replaceAll('"', '""')}"`;
}

export type CsvRow = (string | null)[];

export function formatCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
