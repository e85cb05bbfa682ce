import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import type { Course } from '../../domain/course/records';
import { getCurrentGeneration, getExamState } from '../../domain/exam/examState';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useGradedExams } from '../../hooks/queries/gradedExams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';
import { ExamStateTag } from './ExamStateTag';

const STATE_ICONS = { draft: FilePen, generated: FileText, graded: FileCheck };

function ExamRow({ gradedExam }: { gradedExam: GradedExam }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const { exam, results } = gradedExam;
  const questionCount = getCurrentGeneration(gradedExam)?.booklets[0].entries.length;
  return (
    <ListRow
      icon={STATE_ICONS[getExamState(gradedExam)]}
      title={exam.name}
      subtitle={formatDay(exam.date, language)}
      trailing={
        <View className="items-center gap-1">
          <ExamStateTag gradedExam={gradedExam} />
          {questionCount !== undefined && (
            <AppText variant="caption" color="muted">
              {results.length > 0
                ? t('exams.sheetCount', { count: results.length })
                : t('questions.count', { count: questionCount })}
            </AppText>
          )}
        </View>
      }
      onPress={() => navigation.navigate('Exam', { examId: exam.id })}
    />
  );
}

export function ExamsSegment({ course }: { course: Course }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const courseId = course.id;
  const actions = (
    <>
      <Button
        icon={Plus}
        label={t('exams.newExam')}
        onPress={() => navigation.navigate('NewExam', { courseId })}
      />
      <Button
        variant="outline"
        icon={KeyRound}
        label={t('exams.keyOnly.action')}
        onPress={() => navigation.navigate('NewKeyOnlyExam', { courseId })}
      />
    </>
  );
  return (
    <QueryView query={useGradedExams(courseId)} isInline>
      {gradedExams =>
        gradedExams.length === 0 ? (
          <EmptyState
            icon={FileText}
            title={t('exams.empty.title')}
            message={t('exams.empty.message')}
          >
            {actions}
          </EmptyState>
        ) : (
          <>
            {[...gradedExams].reverse().map(gradedExam => (
              <ExamRow key={gradedExam.exam.id} gradedExam={gradedExam} />
            ))}
            {actions}
          </>
        )
      }
    </QueryView>
  );
}
