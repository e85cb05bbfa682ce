import moment from 'moment';
import 'moment/locale/tr';
import type { Language } from '../domain/common/language';

/** `date` is a timestamp or YYYY-MM-DD. */
export function formatDay(date: number | string, language: Language): string {
  return moment(date).locale(language).format('D MMM YYYY');
}

export function formatClockTime(timestamp: number, language: Language): string {
  return moment(timestamp).locale(language).format('HH:mm');
}

export function formatDayAndTime(timestamp: number, language: Language): string {
  return `${formatDay(timestamp, language)}, ${formatClockTime(timestamp, language)}`;
}
