import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { useStudentReport } from '../../../hooks/queries/analysis';
import { useLocale } from '../../../hooks/useLocale';
import { useClassReportExports } from '../../../hooks/useReportExports';
import type { ScreenProps } from '../../../navigation/params';
import { ExportMenu } from '../ExportMenu';
import { StudentReportList } from './StudentReportList';
import type { StudentReportProps } from './StudentSummary';

function StudentExportMenu({ classReport, progress }: StudentReportProps) {
  const { exportStudentPdf } = useClassReportExports(classReport);
  const exportPdf = (includesAnswers: boolean) =>
    exportStudentPdf({ students: [progress], includesAnswers });
  return (
    <ExportMenu
      choices={[
        { name: 'studentPdf', icon: ListChecks, onPress: () => exportPdf(true) },
        { name: 'summaryPdf', icon: FileText, onPress: () => exportPdf(false) },
      ]}
    />
  );
}

export function StudentReportScreen({ route, navigation }: ScreenProps<'StudentReport'>) {
  const { t } = useLocale();
  const { courseId, studentNumber, examId } = route.params;
  const reportQuery = useStudentReport(courseId, studentNumber);
  return (
    <DetailPage
      width="wide"
      title={t('analysis.student.title')}
      actions={reportQuery.data && <StudentExportMenu {...reportQuery.data} />}
    >
      <QueryView query={reportQuery}>
        {report => (
          <StudentReportList
            {...report}
            examId={examId}
            onSelectExam={selectedId => navigation.setParams({ examId: selectedId })}
          />
        )}
      </QueryView>
    </DetailPage>
  );
}
