import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import type { AttendanceSession } from '../../../domain/attendance/records';
import { MAX_SESSION_DURATION_MS } from '../../../domain/attendance/timing';
import { useEndSession } from '../../../hooks/queries/attendance';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { formatClockTime } from '../../../i18n/formatDates';

interface EndDockProps {
  session: AttendanceSession;
  countText: string;
  typingCount: number;
}

export function EndDock({ session, countText, typingCount: count }: EndDockProps) {
  const { t, language } = useLocale();
  const { requestConfirmation } = useFeedback();
  const endSession = useEndSession(session.id);
  const closingTime = formatClockTime(session.startedAt + MAX_SESSION_DURATION_MS, language);

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('attendance.end.title'),
      message:
        count > 0 ? t('attendance.end.stillTyping', { count }) : t('attendance.end.nobodyTyping'),
      confirmLabel: t('attendance.end.confirm'),
      cancelLabel: t('attendance.end.keepOpen'),
    });
    if (isConfirmed) endSession.mutate();
  }

  return (
    <Dock
      title={countText}
      subtitle={
        count > 0
          ? t('attendance.open.typing', { typing: count })
          : t('attendance.open.closesAt', { time: closingTime })
      }
    >
      <Button
        variant="gold"
        className="min-w-24"
        label={t('attendance.end.action')}
        isLoading={endSession.isPending}
        onPress={confirmEnd}
      />
    </Dock>
  );
}
