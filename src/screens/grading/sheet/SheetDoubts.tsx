import { useState } from 'react';
import {
  findBookletDoubt,
  findNumberDoubt,
  listDoubtfulAnswerIndexes,
} from '../../../domain/grading/doubts';
import { useLocale } from '../../../hooks/useLocale';
import { BookletEditor } from './BookletEditor';
import { BubbleEditor, NoAnswerChip } from './BubbleEditor';
import { ClashEditor } from './ClashEditor';
import { DoubtPanel } from './DoubtPanel';
import type { SheetProps } from './editableSheet';
import { NumberEditor } from './NumberEditor';

/**
 * A panel for each doubt. A resolved panel stays mounted, so that a mistake can be corrected and a
 * double tap cannot answer the next one. Give it a `key` for each sheet.
 */
export function SheetDoubts({ sheet }: SheetProps) {
  const { t } = useLocale();
  const [initialSheet] = useState(sheet);
  const numberDoubt = findNumberDoubt(sheet.doubts);
  const bookletDoubt = findBookletDoubt(sheet.doubts);
  const doubtfulIndexes = listDoubtfulAnswerIndexes(sheet);
  const initialIndexes =
    initialSheet.result.generationId === sheet.result.generationId
      ? listDoubtfulAnswerIndexes(initialSheet)
      : [];

  return (
    <>
      {(numberDoubt ?? findNumberDoubt(initialSheet.doubts)) && (
        <DoubtPanel
          title={t(`grading.doubts.${numberDoubt ?? 'numberResolved'}`, {
            number: sheet.result.studentNumber,
          })}
          isResolved={!numberDoubt}
        >
          {numberDoubt === 'numberClash' ? (
            <ClashEditor sheet={sheet} />
          ) : (
            <NumberEditor sheet={sheet} />
          )}
        </DoubtPanel>
      )}
      {(bookletDoubt ?? findBookletDoubt(initialSheet.doubts)) && (
        <DoubtPanel
          title={t(`grading.doubts.${bookletDoubt ?? 'bookletResolved'}`, {
            letter: sheet.result.booklet,
          })}
          isResolved={!bookletDoubt}
        >
          <BookletEditor sheet={sheet} />
        </DoubtPanel>
      )}
      {[...new Set([...initialIndexes, ...doubtfulIndexes])].map(answerIndex => {
        const answer = (initialIndexes.includes(answerIndex) ? initialSheet : sheet).result.answers[
          answerIndex
        ];
        const markCount = answer.kind === 'bubbles' ? answer.markedIndexes.length : 0;
        const severalMarksDoubt = markCount === 2 ? 'twoMarks' : 'manyMarks';
        return (
          <DoubtPanel
            key={answerIndex}
            title={t(`grading.doubts.${markCount > 1 ? severalMarksDoubt : 'unclearMark'}`, {
              number: answerIndex + 1,
            })}
            isResolved={!doubtfulIndexes.includes(answerIndex)}
            action={<NoAnswerChip sheet={sheet} answerIndex={answerIndex} />}
          >
            <BubbleEditor sheet={sheet} answerIndex={answerIndex} />
          </DoubtPanel>
        );
      })}
    </>
  );
}
