import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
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
  const facts = [formatDay(exam.date, language)];
  if (results.length > 0) facts.push(t('exams.sheetCount', { count: results.length }));
  else if (questionCount) facts.push(t('questions.count', { count: questionCount }));
  return (
    <ListRow
      icon={STATE_ICONS[getExamState(gradedExam)]}
      title={exam.name}
      subtitle={facts.join(' · ')}
      trailing={<ExamStateTag gradedExam={gradedExam} />}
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
