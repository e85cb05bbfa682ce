import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { MenuButton } from '../../../components/ActionMenu';
import { DetailPage } from '../../../components/DetailPage';
import { EmptyState } from '../../../components/EmptyState';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import { useCourseAttendance } from '../../../hooks/queries/attendance';
import { useLocale } from '../../../hooks/useLocale';
import { useRegisterExports } from '../../../hooks/useRegisterExports';
import type { ScreenProps } from '../../../navigation/params';
import type { CourseAttendance } from '../../../services/attendance/loadAttendance';
import { RegisterList } from './RegisterList';

function ExportMenu(attendance: CourseAttendance) {
  const { t } = useLocale();
  const { exportPdf, exportCsv } = useRegisterExports(attendance);
  return (
    <MenuButton
      icon={Share}
      label={t('common.export')}
      actions={[
        { icon: FileText, label: t('attendance.export.pdf'), onPress: exportPdf },
        { icon: FileSpreadsheet, label: t('attendance.export.csv'), onPress: exportCsv },
      ]}
    />
  );
}

export function RegisterScreen({ route }: ScreenProps<'AttendanceRegister'>) {
  const { t } = useLocale();
  const query = useCourseAttendance(route.params.courseId);
  const hasSessions = Boolean(query.data?.register.sessions.length);
  return (
    <DetailPage
      title={t('attendance.register.title')}
      width="wide"
      actions={query.data && hasSessions && <ExportMenu {...query.data} />}
    >
      <QueryView query={query}>
        {({ course, register }) =>
          hasSessions ? (
            <RegisterList course={course} register={register} />
          ) : (
            <PageScroll>
              <EmptyState
                icon={ClipboardList}
                title={t('attendance.empty.title')}
                message={t('attendance.empty.message')}
              />
            </PageScroll>
          )
        }
      </QueryView>
    </DetailPage>
  );
}
