import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DetailPage } from '../../../components/DetailPage';
import { Notice } from '../../../components/Notice';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import { ConnectionError } from '../../../contract/errors';
import type { ActivityMonitor } from '../../../contract/liveSchemas';
import type { RosterEntry } from '../../../domain/course/roster';
import { listParticipation } from '../../../domain/live/listParticipation';
import type { LiveActivity } from '../../../domain/live/records';
import { useActivityMonitor } from '../../../hooks/queries/live';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useLocale } from '../../../hooks/useLocale';
import { describeSubmittedCount } from '../../../i18n/describeSubmittedCount';
import { JoinCard } from '../../classroom/JoinCard';
import { ActivityMenu } from '../ActivityMenu';
import { AggregateCards } from '../AggregateCards';
import { EndDock } from './EndDock';
import { ParticipationList } from './ParticipationList';

const MIN_TWO_COLUMN_WIDTH = 1100;

interface RunningPageProps {
  activity: LiveActivity;
  roster: readonly RosterEntry[];
}

function MonitorView({
  activity,
  roster,
  monitor,
  isDisconnected,
}: RunningPageProps & { monitor: ActivityMonitor; isDisconnected: boolean }) {
  const { t } = useLocale();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const participants = useMemo(
    () => listParticipation(monitor.participants, roster),
    [monitor.participants, roster],
  );
  const responses = useMemo(
    () => participants.flatMap(({ answers }) => (answers ? { answers } : [])),
    [participants],
  );
  const submittedCount = participants.filter(({ submittedAt }) => submittedAt !== null).length;

  const overview = (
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
      <View className="w-full max-w-[1112px] flex-1 flex-row self-center">
        {hasTwoColumns && (
          <View className="w-[60%]">
            <PageScroll>{overview}</PageScroll>
          </View>
        )}
        <View className="flex-1">
          <ParticipationList
            activity={activity}
            participants={participants}
            header={!hasTwoColumns && overview}
          />
        </View>
      </View>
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
    <DetailPage width="wide" title={activity.title} actions={<ActivityMenu activity={activity} />}>
      <QueryView query={query}>
        {monitor => <MonitorView {...props} monitor={monitor} isDisconnected={isDisconnected} />}
      </QueryView>
    </DetailPage>
  );
}
