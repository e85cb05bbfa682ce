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
import { useExportFile } from '../../../hooks/useExportFile';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import type { CourseAttendance } from '../../../services/attendance/loadAttendance';
import { buildRegisterReport } from '../../../services/documents/attendance/buildRegisterReport';
import { buildRegisterTable } from '../../../services/documents/attendance/buildRegisterTable';
import { buildReportPdf } from '../../../services/documents/report/buildReportPdf';
import { encodeReportCsv } from '../../../services/documents/report/encodeReportCsv';
import { RegisterList } from './RegisterList';

function ExportMenu({ course, register }: CourseAttendance) {
  const { t } = useLocale();
  const exportFile = useExportFile();
  const title = `${course.code} ${t('attendance.register.title')}`;
  const exportPdf = () =>
    exportFile({
      title,
      extension: 'pdf',
      buildBytes: context =>
        buildReportPdf(context, buildRegisterReport(course, register, context)),
    });
  const exportCsv = () =>
    exportFile({
      title,
      extension: 'csv',
      buildBytes: context =>
        encodeReportCsv(buildRegisterTable(register, context), context.language),
    });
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
