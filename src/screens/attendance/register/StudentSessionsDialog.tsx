import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ATTENDANCE_STATUSES, type AttendanceSession } from '../../../domain/attendance/records';
import type { RegisterRow } from '../../../domain/attendance/register';
import { useSetManualMarks } from '../../../hooks/queries/attendance';
import { useLocale } from '../../../hooks/useLocale';
import { describeRegisterRow } from '../../../i18n/describeAttendance';
import { formatDay } from '../../../i18n/formatDates';

interface StudentSessionsDialogProps {
  row: RegisterRow;
  sessions: readonly AttendanceSession[];
  onClose(): void;
}

/** One student's term. Each change is saved at once. */
export function StudentSessionsDialog({ row, sessions, onClose }: StudentSessionsDialogProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const setManualMarks = useSetManualMarks();
  const options = ATTENDANCE_STATUSES.map(value => ({
    value,
    label: t(`attendance.status.${value}`),
  }));
  return (
    <Dialog
      title={row.name}
      onClose={onClose}
      actions={<Button className="grow" label={t('common.done')} onPress={onClose} />}
    >
      <Notice
        tone={row.rate.isUnderMinimum ? 'caution' : 'neutral'}
        message={describeRegisterRow(row, locale)}
      />
      {sessions.map((session, index) => {
        const label = `${t('common.week', { week: session.week })} · ${formatDay(session.startedAt, language)}`;
        const currentStatus = row.statuses[index];
        return (
          <Field key={session.id} label={label}>
            <SegmentedControl
              label={label}
              options={options}
              value={currentStatus === 'notEnrolled' ? null : currentStatus}
              onChange={status => setManualMarks({ session, students: [row], status })}
            />
          </Field>
        );
      })}
    </Dialog>
  );
}
