import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useExamReportExports } from '../../../hooks/useReportExports';
import type { ExamReport } from '../../../services/analysis/examReport';
import { ExportMenu } from '../ExportMenu';

export function ExamExportMenu({ report }: { report: ExamReport }) {
  const navigation = useAppNavigation();
  const { exportAnalysisPdf, exportRankingPdf, exportGradesCsv } = useExamReportExports(report);
  const { exam, gradedResults } = report.gradedExam;
  if (gradedResults.length === 0) return null;
  const openGradebook = () => navigation.navigate('Gradebook', { examId: exam.id });
  return (
    <ExportMenu
      choices={[
        { name: 'analysisPdf', icon: ChartColumn, onPress: exportAnalysisPdf },
        { name: 'rankingPdf', icon: ListOrdered, onPress: exportRankingPdf },
        { name: 'gradesCsv', icon: Table, onPress: exportGradesCsv },
        { name: 'gradebook', icon: GraduationCap, onPress: openGradebook },
      ]}
    />
  );
}
