import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import type { Question } from '../../../domain/bank/records';
import { freezeQuestion, listQuestionIds, moveWrittenItemsLast } from '../../../domain/exam/items';
import { type ExamItem, MAX_EXAM_QUESTION_COUNT } from '../../../domain/exam/records';
import type { LinkedItem } from '../../../domain/exam/reviewItems';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import { QuestionPicker } from '../../bank/QuestionPicker';

interface AddQuestionsButtonProps {
  courseId: string;
  linkedItems: LinkedItem[];
  onChange(items: ExamItem[]): void;
}

export function AddQuestionsButton({ courseId, linkedItems, onChange }: AddQuestionsButtonProps) {
  const { t } = useLocale();
  const { createId } = useAccountServices().workspace;
  const [isPicking, setIsPicking] = useState(false);
  const items = linkedItems.map(({ item }) => item);
  // The picker cannot show an item whose question has been deleted from the bank.
  const unlistedItems = linkedItems.flatMap(({ item, question }) => (question ? [] : item));

  function applySelection(questions: Question[]) {
    const toItem = (question: Question) =>
      items.find(item => item.questionId === question.id) ?? freezeQuestion(question, createId());
    const selectedItems = [...questions.map(toItem), ...unlistedItems];
    if (selectedItems.length > 0) onChange(moveWrittenItemsLast(selectedItems));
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
          initialSelectedIds={listQuestionIds(items)}
          maxCount={MAX_EXAM_QUESTION_COUNT - unlistedItems.length}
          onPick={applySelection}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
