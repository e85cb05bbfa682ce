import type { TFunction } from 'i18next';
import type { Language } from '../../domain/common/language';
import { formatDayAndTime } from '../../i18n/formatDates';

export function describeLastBackup(lastBackupAt: number | null, t: TFunction, language: Language) {
  return lastBackupAt === null
    ? t('sync.backup.never')
    : t('sync.backup.last', { time: formatDayAndTime(lastBackupAt, language) });
}
