import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { getNormalizedNumber, type GradedResult } from '../../../domain/grading/gradeExam';
import { findClashingResults } from '../../../domain/grading/joinResults';
import { useEditResult, useKeepResult, useSheetPictures } from '../../../hooks/queries/grading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetProps } from './editableSheet';
import { SheetSummary } from './SheetSummary';
import { StudentDialog } from './StudentDialog';

function ClashingSheet({
  sheet: { gradedExam },
  gradedResult,
  title,
}: SheetProps & { gradedResult: GradedResult; title: string }) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const editResult = useEditResult();
  const keepResult = useKeepResult();
  const [isChoosingStudent, setIsChoosingStudent] = useState(false);
  const { result } = gradedResult;
  const pictures = useSheetPictures(result.pages).data ?? [];

  async function confirmKeep() {
    const replacedResults = findClashingResults(gradedExam.results, {
      ...result,
      readingDoubts: [],
    });
    const isConfirmed =
      replacedResults.length === 0 ||
      (await requestConfirmation({
        title: t('grading.clash.keepTitle'),
        message: t('grading.clash.keepMessage', { count: replacedResults.length }),
        confirmLabel: t('grading.clash.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) keepResult.mutate(result.id);
  }

  return (
    <SheetSummary title={title} gradedResult={gradedResult} pictures={pictures}>
      <Button
        variant="outline"
        size="compact"
        className="grow"
        label={t('grading.clash.someoneElse')}
        onPress={() => setIsChoosingStudent(true)}
      />
      <Button
        variant="outline"
        size="compact"
        className="grow"
        label={t('grading.clash.keep')}
        onPress={confirmKeep}
      />
      {isChoosingStudent && (
        <StudentDialog
          gradedExam={gradedExam}
          picture={pictures[0]}
          onSelect={studentNumber =>
            editResult({ resultId: result.id, edit: { kind: 'number', studentNumber } })
          }
          onClose={() => setIsChoosingStudent(false)}
        />
      )}
    </SheetSummary>
  );
}

/** Shows every saved sheet that has this sheet's student number. */
export function ClashEditor({ sheet }: SheetProps) {
  const { t } = useLocale();
  const clashingResults = sheet.gradedExam.gradedResults
    .filter(({ result }) => getNormalizedNumber(result) === getNormalizedNumber(sheet.result))
    .sort((first, second) => first.result.createdAt - second.result.createdAt);
  return (
    <>
      <AppText variant="small">{t('grading.clash.hint')}</AppText>
      {clashingResults.map((gradedResult, index) => (
        <ClashingSheet
          key={gradedResult.result.id}
          sheet={sheet}
          gradedResult={gradedResult}
          title={t('grading.clash.sheet', { number: index + 1 })}
        />
      ))}
    </>
  );
}
