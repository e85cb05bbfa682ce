import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../components/Tag';
import { toIsoDate } from '../../domain/common/time';
import { type SyncPhase, useSyncStatus } from '../../hooks/queries/sync';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocale } from '../../hooks/useLocale';
import { formatClockTime, formatDayAndTime } from '../../i18n/formatDates';

const PHASE_STYLES: Record<SyncPhase, { icon: LucideIcon; tone: Tone }> = {
  off: { icon: RefreshCw, tone: 'neutral' },
  offline: { icon: WifiOff, tone: 'caution' },
  signInNeeded: { icon: LogIn, tone: 'caution' },
  failed: { icon: TriangleAlert, tone: 'bad' },
  syncing: { icon: RefreshCw, tone: 'gold' },
  waiting: { icon: Clock, tone: 'caution' },
  upToDate: { icon: Check, tone: 'good' },
};

/** The state of sync in words. `detail` is the one fact that matters most. */
export function useSyncSummary() {
  const { t, language } = useLocale();
  const { clock } = useAccountServices().workspace;
  const { phase, waitingCount, lastSyncedAt } = useSyncStatus();
  const waiting = t('sync.waiting', { count: waitingCount });

  function describeLastSync(): string {
    if (lastSyncedAt === null) return t('sync.neverSynced');
    return toIsoDate(lastSyncedAt) === toIsoDate(clock.now())
      ? t('sync.lastSyncedToday', { time: formatClockTime(lastSyncedAt, language) })
      : t('sync.lastSynced', { time: formatDayAndTime(lastSyncedAt, language) });
  }
  const lastSync = describeLastSync();
  const detailWhileOn = waitingCount > 0 ? waiting : lastSync;
  return {
    ...PHASE_STYLES[phase],
    title: t(`sync.phases.${phase}`),
    waiting: waitingCount > 0 ? waiting : t('sync.nothingWaiting'),
    lastSync,
    detail: phase === 'off' ? t('sync.offDetail') : detailWhileOn,
  };
}
