import { useMemo, useState } from 'react';
import type { ExamGeneration } from '../../../domain/exam/records';
import { createBlankResult, listPrintedItems } from '../../../domain/grading/createBlankResult';
import { applyEdit, type ResultEdit } from '../../../domain/grading/editResult';
import { gradeDraft, type GradedExam } from '../../../domain/grading/gradeExam';
import { formatTypedAnswers, parseTypedAnswers } from '../../../domain/grading/typedAnswers';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import { getBubbleLabels } from '../../../i18n/formatAnswers';
import type { EditableSheet } from '../sheet/editableSheet';

/** Holds an unsaved result, and keeps its bubbles and their line of typed letters in step. */
export function useTypedSheet(
  gradedExam: GradedExam,
  generation: ExamGeneration,
  studentNumber: string,
) {
  const { t } = useLocale();
  const { workspace } = useAccountServices();
  const [initialResult] = useState(() => ({
    ...createBlankResult(generation, workspace.createId(), workspace.clock.now()),
    studentNumber,
  }));
  const [result, setResult] = useState(initialResult);
  const [letters, setLetters] = useState('');
  const items = useMemo(() => listPrintedItems(generation), [generation]);
  const bubbleIndexes = items.flatMap((item, index) => (item.optionCount > 0 ? index : []));
  const labels = bubbleIndexes.map(index => getBubbleLabels(items[index], t));

  function editResult(edit: ResultEdit) {
    // Entering answers corrects nothing, so it leaves no history.
    const edited = { ...applyEdit(result, edit, result.createdAt), history: [] };
    setResult(edited);
    if (edit.kind !== 'bubbles') return;
    const marks = edited.answers.flatMap(answer =>
      answer.kind === 'bubbles' ? [answer.markedIndexes] : [],
    );
    setLetters(formatTypedAnswers(marks, labels));
  }

  function changeLetters(text: string) {
    setLetters(text);
    const parsed = parseTypedAnswers(text, labels);
    if (!parsed.ok) return;
    const answers = [...result.answers];
    parsed.value.forEach((markedIndexes, position) => {
      answers[bubbleIndexes[position]] = { kind: 'bubbles', markedIndexes, needsReview: false };
    });
    setResult({ ...result, answers });
  }

  function getLettersError(): string | undefined {
    const parsed = parseTypedAnswers(letters, labels);
    if (parsed.ok) return undefined;
    if (parsed.cause === 'too-many-answers')
      return t('grading.typing.tooMany', { total: labels.length });
    return t('grading.typing.unknownOption', {
      number: bubbleIndexes[parsed.position] + 1,
      character: parsed.character,
    });
  }

  const gradedResult = useMemo(() => gradeDraft(gradedExam, result), [gradedExam, result]);
  const sheet: EditableSheet = { ...gradedResult, gradedExam, pictures: [], applyEdit: editResult };
  return {
    sheet,
    letters,
    lettersError: getLettersError(),
    changeLetters,
    isDirty: result !== initialResult || letters !== '',
  };
}
