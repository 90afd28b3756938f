import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';
import type {Language} from '../domain/preferences';
import {DEVICE_LOCALE, i18n} from '.';

const MAX_RELATIVE_DAYS = 30;

type DateInput = string | number | Date;

export interface Format {
  language: Language;
  /** The locale for dates: the device's region if it speaks `language`. */
  locale: string;
  /** Without `decimals`, shows up to six, as many as the value has. */
  formatNumber(value: number, decimals?: number | null): string;
  formatSignificant(value: number, digits: number): string;
  /** "4 Jan", with the year if it is not the current one. */
  formatDate(date: DateInput): string;
  formatMonth(date: DateInput): string;
  formatTime(date: DateInput): string;
  /** "Today 09:14" or "4 Jan 14:02". */
  formatDateTime(date: DateInput): string;
  /** "Today", "7 days ago" or "4 Jan". */
  formatRelativeDay(date: DateInput): string;
}

function createFormat(language: Language, t: TFunction): Format {
  const locale = DEVICE_LOCALE.startsWith(language) ? DEVICE_LOCALE : language;
  // Creating a formatter is slow on a phone, so each is created once.
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(language, {useGrouping: false, ...options}),
    options => JSON.stringify(options),
  );
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, options),
    options => JSON.stringify(options),
  );

  function formatWith(value: number, options: Intl.NumberFormatOptions) {
    return getNumberFormat(options)
      .format(value)
      .replace(/^-(?=[0.,]*$)/, '')
      .replace('-', '−');
  }

  function formatDate(date: DateInput) {
    const isCurrentYear =
      new Date(date).getFullYear() === new Date().getFullYear();
    const year = isCurrentYear ? undefined : 'numeric';
    return getDateFormat({day: 'numeric', month: 'short', year}).format(
      new Date(date),
    );
  }

  function formatTime(date: DateInput) {
    return getDateFormat({timeStyle: 'short'}).format(new Date(date));
  }

  function formatDay(date: DateInput, maxRelativeDays: number) {
    const dayCount = differenceInCalendarDays(new Date(), date);
    if (dayCount < 0 || dayCount > maxRelativeDays) {
      return formatDate(date);
    }
    if (dayCount <= 1) {
      return t(dayCount === 0 ? 'common.today' : 'common.yesterday');
    }
    return t('common.daysAgo', {count: dayCount});
  }

  return {
    language,
    locale,
    formatDate,
    formatTime,
    formatNumber: (value, decimals) =>
      formatWith(value, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 6,
      }),
    formatSignificant: (value, digits) =>
      formatWith(value, {
        minimumSignificantDigits: digits,
        maximumSignificantDigits: digits,
      }),
    formatMonth: date => getDateFormat({month: 'short'}).format(new Date(date)),
    formatDateTime: date => `${formatDay(date, 1)} ${formatTime(date)}`,
    formatRelativeDay: date => formatDay(date, MAX_RELATIVE_DAYS),
  };
}

export const getFormat = memoize((language: Language) =>
  createFormat(language, i18n.getFixedT(language)),
);

export function useFormat(): Format {
  return getFormat(useTranslation().i18n.language as Language);
}

/** Joins the non-empty `parts` of a subtitle with a middle dot. */
export function joinParts(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
