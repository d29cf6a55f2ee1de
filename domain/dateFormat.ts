import { addDays, getKstDate, getKstTime, type Instant } from './dates';
import type { Language } from './language';
import { getYear } from './months';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };

// Hermes has no Intl.RelativeTimeFormat.
const RELATIVE_DAY_NAMES = {
  ko: { today: '오늘', yesterday: '어제' },
  en: { today: 'Today', yesterday: 'Yesterday' },
};

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month. */
type CalendarFormatter = (date: string) => string;

export type DateFormatters = {
  /** 2027. 1. 8. or Jan 8, 2027 */
  formatDate: CalendarFormatter;
  /** 1월 8일 or Jan 8 */
  formatMonthDay: CalendarFormatter;
  /** 1월 8일 금요일 or Friday, Jan 8 */
  formatWeekdayDate: CalendarFormatter;
  /** 2027년 1월 or Jan 2027 */
  formatYearMonth: CalendarFormatter;
  /** 1월 or Jan */
  formatMonth: CalendarFormatter;
  /** Today, Yesterday, the month and day within this year, otherwise the full date. */
  formatRelativeDate: CalendarFormatter;
  /** 2027. 1. 8. 15:02 KST */
  formatDateTime: (instant: Instant) => string;
  /** 1월 8일 16:10 or Jan 8 16:10 */
  formatMonthDayTime: (instant: Instant) => string;
  /** The relative date followed by the KST time. */
  formatRelativeDateTime: (instant: Instant) => string;
};

function createCalendarFormatter(
  language: Language,
  options: Intl.DateTimeFormatOptions,
): CalendarFormatter {
  // A date without a time parses as midnight UTC, so only UTC formats it as the same day.
  const formatter = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(date));
}

/** `today` is the current KST date, which relative dates are measured from. */
export function createDateFormatters(language: Language, today: string): DateFormatters {
  const formatDate = createCalendarFormatter(language, {
    year: 'numeric',
    month: language === 'ko' ? 'numeric' : 'short',
    day: 'numeric',
  });
  const formatMonthDay = createCalendarFormatter(language, { month: 'short', day: 'numeric' });

  function formatRelativeDate(date: string): string {
    if (date === today) return RELATIVE_DAY_NAMES[language].today;
    if (date === addDays(today, -1)) return RELATIVE_DAY_NAMES[language].yesterday;
    return getYear(date) === getYear(today) ? formatMonthDay(date) : formatDate(date);
  }

  return {
    formatDate,
    formatMonthDay,
    formatRelativeDate,
    formatWeekdayDate: createCalendarFormatter(language, {
      month: 'short',
      day: 'numeric',
      weekday: 'long',
    }),
    formatYearMonth: createCalendarFormatter(language, { year: 'numeric', month: 'short' }),
    formatMonth: createCalendarFormatter(language, { month: 'short' }),
    formatDateTime: (instant) => `${formatDate(getKstDate(instant))} ${getKstTime(instant)} KST`,
    formatMonthDayTime: (instant) =>
      `${formatMonthDay(getKstDate(instant))} ${getKstTime(instant)}`,
    formatRelativeDateTime: (instant) =>
      `${formatRelativeDate(getKstDate(instant))} ${getKstTime(instant)}`,
  };
}
