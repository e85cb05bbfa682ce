import type { TFunction } from 'i18next';
import type { KeyQuestion } from '../../../domain/grading/listKeyQuestions';

/** Names the booklet and generation only for a question that the first booklet does not have. */
export function describeQuestion(
  { questionNumber, booklet, generationNumber }: KeyQuestion,
  t: TFunction,
): string {
  return [
    t('grading.question', { number: questionNumber }),
    booklet !== 'A' && t('grading.booklet', { letter: booklet }),
    generationNumber !== null && t('grading.version', { number: generationNumber }),
  ]
    .filter(Boolean)
    .join(' · ');
}
