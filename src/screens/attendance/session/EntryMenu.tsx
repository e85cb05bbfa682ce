import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import {
  ATTENDANCE_STATUSES,
  type AttendanceSession,
  type AttendanceStatus,
} from '../../../domain/attendance/records';
import type { SessionEntry } from '../../../domain/attendance/sessionEntries';
import { useReleaseMark } from '../../../hooks/queries/attendance';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { STATUS_ICONS } from './statusIcons';

interface EntryMenuProps {
  session: AttendanceSession;
  /** Null while the menu is closed. */
  entry: SessionEntry | null;
  onSetStatus(entry: SessionEntry, status: AttendanceStatus | null): void;
  onClose(): void;
}

export function EntryMenu({ session, entry, onSetStatus, onClose }: EntryMenuProps) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const releaseMark = useReleaseMark(session.id);
  if (!entry) return null;

  const { name, number, mark } = entry;
  const actions = ATTENDANCE_STATUSES.filter(status => status !== entry.status).map(
    (status): MenuAction => ({
      icon: STATUS_ICONS[status],
      label: t(`attendance.mark.${status}`),
      description: status === 'excused' ? t('attendance.mark.excusedHint') : undefined,
      onPress: () => onSetStatus(entry, status),
    }),
  );
  if (mark?.source === 'manual') {
    actions.push({
      icon: Undo2,
      label: t('attendance.mark.clear'),
      description: t('attendance.mark.clearHint'),
      onPress: () => onSetStatus(entry, null),
    });
  }
  if (mark?.source === 'qr' && session.endedAt === null) {
    const onSuccess = () => showSuccess(t('attendance.release.done', { number }));
    actions.push({
      icon: UserRoundX,
      label: t('attendance.release.action'),
      description: t('attendance.release.hint'),
      isDestructive: true,
      onPress: () => releaseMark.mutate(mark.enteredNumber ?? number, { onSuccess }),
    });
  }
  return <ActionMenu title={`${name} (${number})`} actions={actions} onClose={onClose} />;
}
