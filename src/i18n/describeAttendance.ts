import type { TFunction } from 'i18next';
import type { Register, RegisterRow } from '../domain/attendance/register';
import type { Turnout } from '../domain/attendance/sessionEntries';
import { formatRatio } from './formatNumbers';
import type { Locale } from './types';

/** Without a roster nobody is known to be absent, so no total is given. */
export function describeTurnout(turnout: Turnout, hasRoster: boolean, t: TFunction): string {
  const { presentCount: present, expectedCount: total } = turnout;
  return hasRoster
    ? t('attendance.presentOf', { present, total })
    : t('attendance.presentCount', { present });
}

export function describeRegisterRow({ rate }: RegisterRow, { t, language }: Locale): string {
  return t(rate.isUnderMinimum ? 'attendance.register.rowUnder' : 'attendance.register.row', {
    present: rate.presentCount,
    total: rate.sessionCount,
    rate: formatRatio(rate.ratio, language),
  });
}

export function listRegisterFigures(
  { sessions, rows, meanRatio }: Register,
  { t, language }: Locale,
) {
  const underMinimumCount = rows.filter(row => row.rate.isUnderMinimum).length;
  return [
    {
      value: String(sessions.length),
      label: t('attendance.register.sessions', { count: sessions.length }),
    },
    { value: formatRatio(meanRatio, language), label: t('attendance.register.average') },
    { value: String(underMinimumCount), label: t('attendance.register.underMinimum') },
  ];
}
