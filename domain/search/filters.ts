/** The filters of a search. An unset filter keeps every record. */
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { addDays } from '@/domain/dates';
import type { CertificationItem, Period } from '@/integrations/api/generated';
import {
  zCategory,
  zPeriod,
  zSearchCriteria,
  zSource,
  zStatus,
} from '@/integrations/api/generated/zod.gen';

export const UNKNOWN_COUNTRY = 'unknown';

const PERIOD_DAY_COUNTS = { today: 1, '1w': 7, '1m': 30, '3m': 90 };

const dateRangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

/** Both ends are inclusive. */
export type DateRange = z.infer<typeof dateRangeSchema>;

export const searchFiltersSchema = z.object({
  company: z.object({ id: z.string(), name: z.string() }).nullable().default(null),
  source: zSource.nullable().default(null),
  period: zPeriod.default('all'),
  dateRange: dateRangeSchema.nullable().default(null),
  categories: z.array(zCategory).default([]),
  countries: zSearchCriteria.shape.country,
  status: zStatus.nullable().default(null),
});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export function createFilters(filters: Partial<SearchFilters> = {}): SearchFilters {
  return searchFiltersSchema.parse(filters);
}

export const NO_FILTERS = createFilters();

export function hasActiveFilter(filters: SearchFilters): boolean {
  return !isEqual(filters, NO_FILTERS);
}

export function clearFilter(filters: SearchFilters, name: keyof SearchFilters): SearchFilters {
  return { ...filters, [name]: NO_FILTERS[name] };
}

function getPeriodRange(period: Period, today: string): DateRange | null {
  if (period === 'all') return null;
  return { from: addDays(today, 1 - PERIOD_DAY_COUNTS[period]), to: today };
}

function isWithinRange(date: string, range: DateRange | null): boolean {
  return range === null || (range.from <= date && date <= range.to);
}

/** The server returns an exact number even outside the filters; this tells when it did. */
export function matchesFilters(
  record: CertificationItem,
  { company, source, period, dateRange, categories, countries, status }: SearchFilters,
  today: string,
): boolean {
  return (
    (company === null || record.companyId === company.id) &&
    (source === null || record.source === source) &&
    (status === null || record.status === status) &&
    (categories.length === 0 || categories.includes(record.category)) &&
    (countries.length === 0 || countries.includes(record.countryOfOrigin ?? UNKNOWN_COUNTRY)) &&
    isWithinRange(record.certDate, getPeriodRange(period, today)) &&
    isWithinRange(record.certDate, dateRange)
  );
}
