import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { Dock } from '../../../components/Dock';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { ConnectionError } from '../../../contract/errors';
import type { ActivityMonitor } from '../../../contract/liveSchemas';
import type { RosterEntry } from '../../../domain/course/roster';
import { listParticipation } from '../../../domain/live/listParticipation';
import type { LiveActivity } from '../../../domain/live/records';
import { useActivityMonitor, useEndActivity } from '../../../hooks/queries/live';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useLocale } from '../../../hooks/useLocale';
import { describeSubmittedCount } from '../../../i18n/describeSubmittedCount';
import { JoinCard } from '../../classroom/JoinCard';
import { ActivityMenu } from '../ActivityMenu';
import { AggregateCards } from '../AggregateCards';
import { ParticipationList } from './ParticipationList';

interface RunningPageProps {
  activity: LiveActivity;
  roster: readonly RosterEntry[];
}

interface EndDockProps {
  activity: LiveActivity;
  countText: string;
  answeringCount: number;
}

function EndDock({ activity, countText, answeringCount: count }: EndDockProps) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const endActivity = useEndActivity(activity.id);

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('live.end.title', { title: activity.title }),
      message: count > 0 ? t('live.end.stillAnswering', { count }) : t('live.end.nobodyAnswering'),
      confirmLabel: t('live.end.confirm'),
      cancelLabel: t('live.end.keepRunning'),
    });
    if (isConfirmed) endActivity.mutate();
  }

  return (
    <Dock title={countText} subtitle={t('live.running.stillAnswering', { answering: count })}>
      <Button
        variant="gold"
        className="min-w-24"
        label={t('live.end.action')}
        isLoading={endActivity.isPending}
        onPress={confirmEnd}
      />
    </Dock>
  );
}

function MonitorView({
  activity,
  roster,
  monitor,
  isDisconnected,
}: RunningPageProps & { monitor: ActivityMonitor; isDisconnected: boolean }) {
  const { t } = useLocale();
  const participants = useMemo(
    () => listParticipation(monitor.participants, roster),
    [monitor.participants, roster],
  );
  const responses = useMemo(
    () => participants.flatMap(({ answers }) => (answers ? { answers } : [])),
    [participants],
  );
  const submittedCount = participants.filter(({ submittedAt }) => submittedAt !== null).length;

  const header = (
    <>
      {isDisconnected && (
        <Notice
          tone="bad"
          icon={WifiOff}
          title={t('common.errors.connectionNeeded')}
          message={t('live.running.offline')}
        />
      )}
      <JoinCard sessionId={activity.id} joinCode={monitor.joinCode} qrToken={monitor.qrToken} />
      {activity.kind === 'quiz' ? (
        <Notice
          tone="surface"
          icon={Lock}
          message={t(`live.visibility.${activity.scoreVisibility}.locked`)}
        />
      ) : (
        <AggregateCards activity={activity} responses={responses} />
      )}
    </>
  );
  return (
    <>
      <ParticipationList activity={activity} participants={participants} header={header} />
      <EndDock
        activity={activity}
        countText={describeSubmittedCount(submittedCount, monitor.rosterSize, t)}
        answeringCount={participants.length - submittedCount}
      />
    </>
  );
}

export function RunningPage(props: RunningPageProps) {
  const { activity } = props;
  const query = useActivityMonitor(activity.id);
  const isDisconnected = !useIsOnline() || query.error instanceof ConnectionError;
  useKeepScreenAwake();
  return (
    <DetailPage title={activity.title} actions={<ActivityMenu activity={activity} />}>
      <QueryView query={query}>
        {monitor => <MonitorView {...props} monitor={monitor} isDisconnected={isDisconnected} />}
      </QueryView>
    </DetailPage>
  );
}
