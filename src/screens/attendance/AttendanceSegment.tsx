import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Tag } from '../../components/Tag';
import { selectEndedSessions } from '../../domain/attendance/attendanceRates';
import type { AttendanceSession } from '../../domain/attendance/records';
import { computeTurnout, listSessionEntries } from '../../domain/attendance/sessionEntries';
import type { Course } from '../../domain/course/records';
import { useCourseAttendance } from '../../hooks/queries/attendance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeTurnout } from '../../i18n/describeAttendance';
import { formatDayAndTime } from '../../i18n/formatDates';
import { formatRatio } from '../../i18n/formatNumbers';
import type { CourseAttendance } from '../../services/attendance/loadAttendance';
import { StartCard } from './StartCard';

function OpenSessionCard({ session }: { session: AttendanceSession }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card variant="feature" className="gap-3">
      <View>
        <AppText variant="heading" headingLevel={2}>
          {t('attendance.open.title', { week: session.week })}
        </AppText>
        <AppText variant="small" color="muted">
          {formatDayAndTime(session.startedAt, language)}
        </AppText>
      </View>
      <Button
        icon={QrCode}
        label={t('attendance.open.show')}
        onPress={() => navigation.navigate('AttendanceSession', { sessionId: session.id })}
      />
    </Card>
  );
}

function SessionHistory({ course, roster, sessions, register }: CourseAttendance) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const underCount = register.rows.filter(row => row.rate.isUnderMinimum).length;
  return (
    <>
      <ListRow
        icon={ClipboardList}
        title={t('attendance.register.title')}
        subtitle={t('attendance.register.summary', {
          rate: formatRatio(register.meanRatio, language),
        })}
        onPress={() => navigation.navigate('AttendanceRegister', { courseId: course.id })}
      >
        {underCount > 0 && (
          <View className="mt-1 flex-row">
            <Tag tone="bad" label={t('attendance.register.underCount', { count: underCount })} />
          </View>
        )}
      </ListRow>
      <SectionHeading title={t('attendance.sessions')} />
      <RowGroup>
        {selectEndedSessions(sessions)
          .reverse()
          .map(markedSession => {
            const { id: sessionId, week, startedAt } = markedSession.session;
            const turnout = computeTurnout(listSessionEntries(markedSession, roster));
            return (
              <ListRow
                key={sessionId}
                variant="flat"
                title={`${t('common.week', { week })} · ${describeTurnout(turnout, roster.length > 0, t)}`}
                subtitle={formatDayAndTime(startedAt, language)}
                onPress={() => navigation.navigate('AttendanceSession', { sessionId })}
              />
            );
          })}
      </RowGroup>
    </>
  );
}

function AttendanceOverview({ attendance }: { attendance: CourseAttendance }) {
  const { t } = useLocale();
  const sessions = attendance.sessions.map(({ session }) => session);
  const openSessions = sessions.filter(session => session.endedAt === null);
  return (
    <>
      {openSessions.map(session => (
        <OpenSessionCard key={session.id} session={session} />
      ))}
      {openSessions.length === 0 && (
        <StartCard
          course={attendance.course}
          sessions={sessions}
          hasRoster={attendance.roster.length > 0}
        />
      )}
      {sessions.length > openSessions.length && <SessionHistory {...attendance} />}
      {sessions.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('attendance.empty.title')}
          message={t('attendance.empty.message')}
        />
      )}
    </>
  );
}

export function AttendanceSegment({ course }: { course: Course }) {
  return (
    <QueryView query={useCourseAttendance(course.id)} isInline>
      {attendance => <AttendanceOverview attendance={attendance} />}
    </QueryView>
  );
}
