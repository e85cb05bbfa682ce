import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import type { AttendanceSession } from '../../domain/attendance/records';
import { suggestWeek } from '../../domain/attendance/suggestWeek';
import type { Course } from '../../domain/course/records';
import { useCreateManualSession, useStartSession } from '../../hooks/queries/attendance';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';

interface StartCardProps {
  course: Course;
  sessions: readonly AttendanceSession[];
  hasRoster: boolean;
}

export function StartCard({ course, sessions, hasRoster }: StartCardProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { clock } = useAccountServices().workspace;
  const isOnline = useIsOnline();
  const [chosenWeek, setChosenWeek] = useState<number | null>(null);
  const week = chosenWeek ?? suggestWeek(sessions, course.weekCount, clock.now());
  function openSession(sessionId: string) {
    setChosenWeek(null);
    navigation.navigate('AttendanceSession', { sessionId });
  }
  const startSession = useStartSession(course, openSession);
  const createManualSession = useCreateManualSession(course.id, openSession);

  return (
    <Card variant="feature" className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="heading" headingLevel={2} className="shrink">
          {t('attendance.start.title', { week })}
        </AppText>
        <Stepper
          label={t('attendance.week')}
          value={week}
          min={1}
          max={course.weekCount}
          onChange={setChosenWeek}
        />
      </View>
      {!hasRoster && <Notice tone="surface" message={t('attendance.start.noRoster')} />}
      {!isOnline && (
        <Notice
          tone="bad"
          icon={WifiOff}
          title={t('common.errors.connectionNeeded')}
          message={t('attendance.start.offline')}
        />
      )}
      {isOnline && startSession.error && (
        <Notice tone="bad" title={describeError(startSession.error, t)} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          icon={QrCode}
          label={t('attendance.start.action')}
          isDisabled={!isOnline}
          isLoading={startSession.isPending}
          onPress={() => startSession.mutate(week)}
        />
        <Button
          className="grow"
          variant="outline"
          icon={ListChecks}
          label={t('attendance.start.byHand')}
          isLoading={createManualSession.isPending}
          onPress={() => createManualSession.mutate(week)}
        />
      </View>
    </Card>
  );
}
