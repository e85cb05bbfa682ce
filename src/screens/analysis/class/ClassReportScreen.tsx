import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { EmptyState } from '../../../components/EmptyState';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import type { ClassReport } from '../../../domain/analysis/classReport';
import { useClassReport } from '../../../hooks/queries/analysis';
import { useLocale } from '../../../hooks/useLocale';
import { useClassReportExports } from '../../../hooks/useReportExports';
import type { ScreenProps } from '../../../navigation/params';
import { ExportMenu } from '../ExportMenu';
import { ClassReportList } from './ClassReportList';

function ClassExportMenu({ report }: { report: ClassReport }) {
  const { exportClassPdf, exportClassCsv, exportStudentPdf } = useClassReportExports(report);
  const { students, exams } = report;
  if (exams.length === 0 || students.length === 0) return null;
  return (
    <ExportMenu
      choices={[
        { name: 'classPdf', icon: ChartColumn, onPress: exportClassPdf },
        { name: 'classCsv', icon: Table, onPress: exportClassCsv },
        {
          name: 'allStudentsPdf',
          icon: ListChecks,
          onPress: () => exportStudentPdf({ students, includesAnswers: true }),
        },
        {
          name: 'allSummariesPdf',
          icon: FileText,
          onPress: () => exportStudentPdf({ students, includesAnswers: false }),
        },
      ]}
    />
  );
}

export function ClassReportScreen({ route, navigation }: ScreenProps<'ClassReport'>) {
  const { t } = useLocale();
  const { courseId } = route.params;
  const reportQuery = useClassReport(courseId);
  const code = reportQuery.data?.course.code;
  return (
    <DetailPage
      width="wide"
      title={code ? t('analysis.class.courseTitle', { code }) : t('analysis.class.title')}
      actions={reportQuery.data && <ClassExportMenu report={reportQuery.data} />}
    >
      <QueryView query={reportQuery}>
        {report =>
          report.exams.length > 0 ? (
            <ClassReportList report={report} />
          ) : (
            <PageScroll>
              <EmptyState
                icon={ChartColumn}
                title={t('analysis.class.emptyTitle')}
                message={t('analysis.class.emptyMessage')}
              >
                <Button
                  label={t('analysis.class.openExams')}
                  onPress={() => navigation.popTo('Course', { courseId, segment: 'exams' })}
                />
              </EmptyState>
            </PageScroll>
          )
        }
      </QueryView>
    </DetailPage>
  );
}
