import TimerOff from 'lucide-react-native/icons/timer-off';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { type Admission, classroomRefusals } from '../../contract/classroom';
import { isRefusedWith, RefusedCallError } from '../../contract/errors';
import { commonRefusals } from '../../contract/refusal';
import { useOpenAttendanceForm, useSubmitMark } from '../../hooks/queries/publicAttendance';
import { useLocale } from '../../hooks/useLocale';
import { IdentityStep } from './IdentityStep';
import { AnotherCodeButton } from './PendingPage';
import { ReceiptCard } from './ReceiptCard';
import { StudentPage, useStudentNavigation } from './StudentPage';

function TooLatePage({ title, cause }: { title: string; cause: 'timedOut' | 'closed' }) {
  const { t } = useLocale();
  const { openCode } = useStudentNavigation();
  return (
    <StudentPage title={title}>
      <EmptyState
        icon={TimerOff}
        title={t(`student.attendance.${cause}.title`)}
        message={t(`student.attendance.${cause}.message`)}
      >
        {cause === 'timedOut' ? (
          <Button label={t('student.attendance.scanAgain')} onPress={() => openCode()} />
        ) : (
          <AnotherCodeButton />
        )}
      </EmptyState>
    </StudentPage>
  );
}

export function AttendanceFlow({ admission }: { admission: Admission }) {
  const { t } = useLocale();
  const { error: formError } = useOpenAttendanceForm(admission);
  const submitMark = useSubmitMark(admission);
  const { title } = admission;

  if (submitMark.data) {
    const { name, number } = submitMark.data;
    return (
      <StudentPage title={title}>
        <ReceiptCard
          title={t('student.attendance.recorded')}
          message={t('student.attendance.receipt', { name, number })}
        />
        <AnotherCodeButton />
      </StudentPage>
    );
  }

  // Marking does not depend on the form's own call, so only a refusal of it is shown.
  const error = submitMark.error ?? (formError instanceof RefusedCallError ? formError : null);
  if (isRefusedWith(error, commonRefusals.unauthenticated)) {
    return <TooLatePage title={title} cause="timedOut" />;
  }
  if (isRefusedWith(error, classroomRefusals.sessionClosed)) {
    return <TooLatePage title={title} cause="closed" />;
  }
  return (
    <IdentityStep
      title={title}
      submitLabel={t('student.attendance.submit')}
      isSubmitting={submitMark.isPending}
      error={error}
      onSubmit={submitMark.mutate}
    />
  );
}
