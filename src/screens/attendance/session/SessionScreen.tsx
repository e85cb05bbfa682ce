import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { useSessionDetail } from '../../../hooks/queries/attendance';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { EndedSession } from './EndedSession';
import { OpenSession } from './OpenSession';
import { SessionMenu } from './SessionMenu';

export function SessionScreen({ route }: ScreenProps<'AttendanceSession'>) {
  const { t } = useLocale();
  const query = useSessionDetail(route.params.sessionId);
  const title = query.data
    ? `${query.data.course.code} · ${t('common.week', { week: query.data.session.week })}`
    : t('attendance.title');
  return (
    <DetailPage
      title={title}
      width={query.data?.session.endedAt === null ? 'wide' : 'form'}
      actions={query.data && <SessionMenu {...query.data} />}
    >
      <QueryView query={query}>
        {detail =>
          detail.session.endedAt === null ? (
            <OpenSession detail={detail} />
          ) : (
            <EndedSession detail={detail} />
          )
        }
      </QueryView>
    </DetailPage>
  );
}
