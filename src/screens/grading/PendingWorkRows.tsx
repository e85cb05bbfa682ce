import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { countPendingWork } from '../../domain/grading/countPendingWork';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { listMissingStudents } from '../../domain/grading/missingStudents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';

/** Links to the review queue, written marking and missing students, where there are any. */
export function PendingWorkRows({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const params = { examId: gradedExam.exam.id };
  const { unreviewedSheetCount, unmarkedAnswerCount } = countPendingWork(gradedExam.gradedResults);
  const studentsWithoutResult = listMissingStudents(gradedExam);
  const missingCount = studentsWithoutResult.filter(({ status }) => status === null).length;
  const hasRows = unreviewedSheetCount + unmarkedAnswerCount + studentsWithoutResult.length > 0;
  if (gradedExam.results.length === 0 || !hasRows) return null;

  return (
    <RowGroup>
      {unreviewedSheetCount > 0 && (
        <ListRow
          variant="flat"
          icon={Flag}
          title={t('courses.pending.sheets', { count: unreviewedSheetCount })}
          onPress={() => navigation.navigate('ReviewQueue', params)}
        />
      )}
      {unmarkedAnswerCount > 0 && (
        <ListRow
          variant="flat"
          icon={PenLine}
          title={t('courses.pending.writtenAnswers', { count: unmarkedAnswerCount })}
          onPress={() => navigation.navigate('WrittenMarking', params)}
        />
      )}
      {studentsWithoutResult.length > 0 && (
        <ListRow
          variant="flat"
          icon={UserRoundSearch}
          title={
            missingCount > 0
              ? t('grading.missing.count', { count: missingCount })
              : t('grading.missing.absentCount', { count: studentsWithoutResult.length })
          }
          onPress={() => navigation.navigate('MissingStudents', params)}
        />
      )}
    </RowGroup>
  );
}
