import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import type { Question } from '../../../domain/bank/records';
import { freezeQuestion, moveWrittenItemsLast } from '../../../domain/exam/items';
import { type ExamItem, MAX_EXAM_QUESTION_COUNT } from '../../../domain/exam/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import { QuestionPicker } from '../../bank/QuestionPicker';

interface AddQuestionsButtonProps {
  courseId: string;
  items: ExamItem[];
  onChange(items: ExamItem[]): void;
}

export function AddQuestionsButton({ courseId, items, onChange }: AddQuestionsButtonProps) {
  const { t } = useLocale();
  const { createId } = useAccountServices().workspace;
  const [isPicking, setIsPicking] = useState(false);

  function applySelection(questions: Question[]) {
    const toItem = (question: Question) =>
      items.find(item => item.questionId === question.id) ?? freezeQuestion(question, createId());
    if (questions.length > 0) onChange(moveWrittenItemsLast(questions.map(toItem)));
  }

  return (
    <>
      <Button
        variant="outline"
        icon={ListChecks}
        label={t('exams.review.add')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <QuestionPicker
          courseId={courseId}
          initialSelectedIds={items.flatMap(item => item.questionId ?? [])}
          maxCount={MAX_EXAM_QUESTION_COUNT}
          onPick={applySelection}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
