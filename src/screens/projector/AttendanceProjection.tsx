import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useWindowDimensions, View } from 'react-native';
import { CountdownRing } from '../../components/CountdownRing';
import { Illustration } from '../../components/Illustration';
import type { Admission } from '../../contract/classroom';
import { useAttendanceProjection } from '../../hooks/queries/publicAttendance';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { useRotatingCode } from '../../hooks/useRotatingCode';
import { JoinPanel } from './JoinPanel';
import { ProjectorPage, ProjectorText } from './ProjectorPage';
import { ProjectorPlaceholder } from './ProjectorPlaceholder';

function StatusPage({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title: string;
  message: string;
}) {
  return (
    <ProjectorPage>
      <View role="status" className="items-center gap-5">
        <Illustration icon={icon} width={300} />
        <ProjectorText variant="title" headingLevel={1} className="text-center">
          {title}
        </ProjectorText>
        <ProjectorText color="muted" className="text-center">
          {message}
        </ProjectorText>
      </View>
    </ProjectorPage>
  );
}

/** Its width is fixed, so that codes of different widths do not move the QR code sideways. */
function CountdownRow({ clockOffsetMs }: { clockOffsetMs: number }) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const style = useIsWideLayout() ? { width: 0.44 * width } : undefined;
  return (
    <View className="max-w-full flex-row items-center gap-4" style={style}>
      <CountdownRing clockOffsetMs={clockOffsetMs} size={64} />
      <ProjectorText color="muted" className="shrink">
        {t('student.attendance.untilNextCode')}
      </ProjectorText>
    </View>
  );
}

export function AttendanceProjection({ admission }: { admission: Admission }) {
  const { t } = useLocale();
  const query = useAttendanceProjection(admission);
  const code = useRotatingCode(query);
  const view = query.data;
  if (!view) return <ProjectorPlaceholder error={query.error} />;

  const countText = t('student.attendance.recordedCount', { recorded: view.markCount });
  if (view.endedAt !== null) {
    return (
      <StatusPage icon={Check} title={t('student.attendance.closed.title')} message={countText} />
    );
  }
  if (!code) {
    return (
      <StatusPage
        icon={WifiOff}
        title={t('common.errors.connectionNeeded')}
        message={t('student.attendance.codeReturns')}
      />
    );
  }
  return (
    <ProjectorPage>
      <JoinPanel {...code} title={admission.title} countText={countText}>
        <CountdownRow clockOffsetMs={view.clockOffsetMs} />
      </JoinPanel>
    </ProjectorPage>
  );
}
