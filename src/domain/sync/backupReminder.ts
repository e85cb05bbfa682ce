import { DAY_MS } from '../common/time';

const BACKUP_INTERVAL_MS = 14 * DAY_MS;

export function isBackupRecent(lastBackupAt: number | null, now: number): boolean {
  return lastBackupAt !== null && now - lastBackupAt < BACKUP_INTERVAL_MS;
}
