import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { computeTurnout } from '../../../domain/attendance/sessionEntries';
import { useSetManualMarks } from '../../../hooks/queries/attendance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { describeTurnout } from '../../../i18n/describeAttendance';
import { formatDayAndTime } from '../../../i18n/formatDates';
import type { SessionDetail } from '../../../services/attendance/loadAttendance';
import { EntryList } from './EntryList';
import { useSessionEntries } from './useSessionEntries';

export function EndedSession({ detail }: { detail: SessionDetail }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const setManualMarks = useSetManualMarks();
  const entries = useSessionEntries(detail);
  const { session, roster } = detail;
  const turnout = computeTurnout(entries);
  const hasRoster = roster.length > 0;
  const isTakenByHand = session.endedAt === session.startedAt;
  const unmarkedStudents = entries.filter(entry => entry.status === 'absent' && !entry.mark);
  const turnoutText = describeTurnout(turnout, hasRoster, t);

  return (
    <EntryList
      detail={detail}
      entries={entries}
      initialFilter={hasRoster && !isTakenByHand ? 'absent' : 'all'}
    >
      <Card variant="feature" className="gap-3">
        <View>
          <AppText variant="title" headingLevel={2}>
            {turnoutText}
          </AppText>
          <AppText variant="small" color="muted">
            {formatDayAndTime(session.startedAt, language)}
          </AppText>
        </View>
        {hasRoster && turnout.expectedCount > 0 && (
          <ProgressBar label={turnoutText} ratio={turnout.presentCount / turnout.expectedCount} />
        )}
        {turnout.presentCount === 0 && unmarkedStudents.length > 0 ? (
          <Button
            size="compact"
            label={t('attendance.markEveryone')}
            onPress={() =>
              setManualMarks({ session, students: unmarkedStudents, status: 'present' })
            }
          />
        ) : (
          <Button
            size="compact"
            variant="outline"
            label={t('attendance.register.open')}
            onPress={() =>
              navigation.navigate('AttendanceRegister', { courseId: session.courseId })
            }
          />
        )}
      </Card>
    </EntryList>
  );
}
