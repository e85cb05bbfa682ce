import { Tag } from '../../components/Tag';
import { getExamState } from '../../domain/exam/examState';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useLocale } from '../../hooks/useLocale';

const STATE_TONES = {
  draft: 'neutral',
  generated: 'gold',
  grading: 'caution',
  graded: 'good',
} as const;

export function ExamStateTag({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const hasProvisionalResult = gradedExam.gradedResults.some(
    ({ score }) => score.incompleteReasons.length > 0,
  );
  const state = hasProvisionalResult ? 'grading' : getExamState(gradedExam);
  return <Tag tone={STATE_TONES[state]} label={t(`exams.states.${state}`)} />;
}
