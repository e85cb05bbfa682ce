import type { BookletLetter } from '../exam/records';
import type { AnswerKeyEntry } from './answerKey';
import type { GradedExam } from './gradeExam';

/** An item, with the booklet and number at which it is first printed. */
export interface KeyQuestion {
  entry: AnswerKeyEntry;
  questionNumber: number;
  booklet: BookletLetter;
  /** Null for the generation that is listed first. */
  generationNumber: number | null;
}

/** Lists each item once, starting with booklet A of the newest generation that has results. */
export function listKeyQuestions(gradedExam: GradedExam): KeyQuestion[] {
  const { exam, generations, results, answerKeysByGenerationId } = gradedExam;
  const usedIds = new Set(results.map(result => result.generationId));
  const listedGenerations = generations
    .filter(({ id }) => usedIds.has(id) || id === exam.currentGenerationId)
    .sort(
      (first, second) =>
        Number(usedIds.has(second.id)) - Number(usedIds.has(first.id)) ||
        second.sequenceNumber - first.sequenceNumber,
    );

  const questionsByItemId = new Map<string, KeyQuestion>();
  listedGenerations.forEach(({ id, sequenceNumber }, generationIndex) => {
    const generationNumber = generationIndex === 0 ? null : sequenceNumber;
    answerKeysByGenerationId.get(id)?.entriesByBooklet.forEach((entries, booklet) => {
      entries.forEach((entry, index) => {
        if (questionsByItemId.has(entry.item.id)) return;
        questionsByItemId.set(entry.item.id, {
          entry,
          questionNumber: index + 1,
          booklet,
          generationNumber,
        });
      });
    });
  });
  return [...questionsByItemId.values()];
}

/** Counts the students who chose each option, by its index in the item. */
export function countOptionChoices(
  { gradedResults }: GradedExam,
  { item }: AnswerKeyEntry,
): number[] {
  const counts = new Array<number>(item.optionCount).fill(0);
  for (const { score } of gradedResults) {
    const optionIndex = score.answers.find(
      ({ entry }) => entry.item.id === item.id,
    )?.chosenOptionIndex;
    if (typeof optionIndex === 'number') counts[optionIndex]++;
  }
  return counts;
}
