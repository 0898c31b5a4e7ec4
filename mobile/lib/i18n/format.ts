import dayjs, { extend, locale, type ConfigType } from 'dayjs';
import 'dayjs/locale/de-ch';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/fr-ch';
import 'dayjs/locale/it-ch';
import 'dayjs/locale/pt';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { i18n } from './define-texts';
import type { Language } from './languages';
import { commonT } from './locales';

const regional: Record<Language, string> = { en: 'en-GB', de: 'de-CH', fr: 'fr-CH', it: 'it-CH', pt: 'pt' };

/** For `Intl`. */
export const currentLocale = (): string => regional[i18n.language as Language];

const followLanguage = () => locale(currentLocale().toLowerCase());
extend(localizedFormat);
followLanguage();
i18n.on('languageChanged', followLanguage);

export const formatTime = (time: ConfigType): string => dayjs(time).format('HH:mm');
export const formatDate = (time: ConfigType): string => dayjs(time).format('ll');
export const formatDateTime = (time: ConfigType): string => `${formatDate(time)}, ${formatTime(time)}`;

const daysAgo = (time: ConfigType) => dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');

/** Today, Yesterday, a weekday within the past week, else the date. */
export function formatDay(time: ConfigType): string {
  const days = daysAgo(time);
  if (days === 0) return commonT('today');
  if (days === 1) return commonT('yesterday');
  return days > 0 && days < 7 ? dayjs(time).format('dddd') : formatDate(time);
}

/** For a list row: the time today, else the day. */
export const formatWhen = (time: ConfigType): string => (daysAgo(time) === 0 ? formatTime(time) : formatDay(time));

export const formatNumber = (value: number, options?: Intl.NumberFormatOptions): string =>
  value.toLocaleString(currentLocale(), options);

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 })} MB`;
}

/** Swiss numbers in their usual groups; others as stored. */
export const formatPhone = (number: string): string =>
  number.replace(/^(\+41)(\d\d)(\d{3})(\d\d)(\d\d)$/, '$1 $2 $3 $4 $5');
