import type { TFunction } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

type DateInput = string | number | Date;

export interface Formatters {
  /** 1,500 */
  formatNumber: (value: number) => string;
  /** 0.5 → 50% */
  formatPercent: (fraction: number) => string;
  /** $5.00 */
  formatCurrency: (amount: number, currency: string) => string;
  /** 2:41, or 1:02:41 from one hour */
  formatDuration: (durationSec: number) => string;
  /** 14 MB */
  formatFileSize: (sizeBytes: number) => string;
  /** 9:12 AM */
  formatTime: (date: DateInput) => string;
  /** Jan 3, with the year unless it is the current one */
  formatDate: (date: DateInput) => string;
  /** The time today, the weekday within a week, otherwise the date */
  formatRelativeDate: (date: DateInput) => string;
}

/** Counts the local calendar days from `date` to today: 0 for today, 1 for yesterday. */
function countDaysSince(date: DateInput): number {
  const getMidnight = (value: DateInput): number => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(Date.now()) - getMidnight(date)) / MILLISECONDS_PER_DAY);
}

/** Uses only `NumberFormat` and `DateTimeFormat` options that Hermes has on both platforms. */
export function createFormatters(locale: string, t: TFunction): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const dayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  const formatNumber = (value: number): string => numberFormat.format(value);
  const formatTwoDigits = (value: number): string =>
    formatNumber(value).padStart(2, formatNumber(0));
  const formatTime = (date: DateInput): string => timeFormat.format(new Date(date));

  function formatDate(date: DateInput): string {
    const isCurrentYear = new Date(date).getFullYear() === new Date().getFullYear();
    return (isCurrentYear ? dayFormat : fullDateFormat).format(new Date(date));
  }

  return {
    formatNumber,
    formatTime,
    formatDate,
    formatPercent: fraction => percentFormat.format(fraction),
    formatCurrency: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    formatDuration(durationSec) {
      const totalSeconds = Math.max(0, Math.floor(durationSec));
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      const seconds = formatTwoDigits(totalSeconds % 60);
      return hours > 0
        ? `${formatNumber(hours)}:${formatTwoDigits(minutes)}:${seconds}`
        : `${formatNumber(minutes)}:${seconds}`;
    },
    formatFileSize: sizeBytes =>
      sizeBytes < BYTES_PER_MEGABYTE
        ? t('common.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)) })
        : t('common.megabytes', { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE) }),
    formatRelativeDate(date) {
      const dayCount = countDaysSince(date);
      if (dayCount <= 0) return formatTime(date);
      return dayCount < DAYS_PER_WEEK ? weekdayFormat.format(new Date(date)) : formatDate(date);
    },
  };
}
