/** A month is `YYYY-MM`, and a date is `YYYY-MM-DD`. */
import isEqual from 'lodash/isEqual';

import type { DateRange } from './search/filters';

export function getYear(monthOrDate: string): string {
  return monthOrDate.slice(0, 4);
}

function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** January is 1. */
export function getMonthNumber(month: string): number {
  return Number(month.slice(5, 7));
}

export function getMonthRange(month: string): DateRange {
  // Day 0 of the following month is the last day of this one.
  const lastDay = new Date(Date.UTC(Number(getYear(month)), getMonthNumber(month), 0));
  return { from: `${month}-01`, to: `${month}-${lastDay.getUTCDate()}` };
}

export function containsMonthStart({ from, to }: DateRange): boolean {
  return from <= getMonthRange(getMonth(to)).from;
}

export function isWholeMonth(range: DateRange): boolean {
  return isEqual(range, getMonthRange(getMonth(range.from)));
}
