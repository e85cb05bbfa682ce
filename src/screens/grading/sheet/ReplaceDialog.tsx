import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import type { GradedResult } from '../../../domain/grading/gradeExam';
import { useSheetPictures } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import { describeResult } from './describeResult';
import type { SheetProps } from './editableSheet';
import { SheetSummary } from './SheetSummary';
import { StudentDialog } from './StudentDialog';

interface ReplaceDialogProps extends SheetProps {
  earlier: GradedResult;
  /** Without `replacedResultId`, both sheets are kept for review. */
  onSave(replacedResultId?: string): void;
  onClose(): void;
}

/** Asks what to do with an unsaved sheet whose student already has a result. */
export function ReplaceDialog({ sheet, earlier, onSave, onClose }: ReplaceDialogProps) {
  const { t } = useLocale();
  const [isChoosingStudent, setIsChoosingStudent] = useState(false);
  const earlierPictures = useSheetPictures(earlier.result.pages).data ?? [];
  const losesWrittenMarks = earlier.result.answers.some(
    (answer, index) =>
      answer.kind === 'written' &&
      answer.awardedPoints !== null &&
      sheet.result.answers.at(index)?.kind !== 'missing',
  );

  if (isChoosingStudent) {
    return (
      <StudentDialog
        gradedExam={sheet.gradedExam}
        picture={sheet.pictures[0]}
        onSelect={studentNumber => sheet.applyEdit({ kind: 'number', studentNumber })}
        onClose={onClose}
      />
    );
  }
  const secondaryProps = { variant: 'outline', size: 'compact', className: 'grow' } as const;
  const actions = (
    <>
      <Button
        {...secondaryProps}
        label={t('grading.clash.someoneElse')}
        onPress={() => setIsChoosingStudent(true)}
      />
      <Button
        {...secondaryProps}
        label={t('grading.replace.decideLater')}
        onPress={() => onSave()}
      />
      <Button
        className="w-full"
        label={t('grading.clash.replace')}
        onPress={() => onSave(earlier.result.id)}
      />
    </>
  );
  return (
    <Dialog title={t('grading.replace.title')} onClose={onClose} actions={actions}>
      <AppText>{t('grading.replace.message', { name: describeResult(earlier, t).title })}</AppText>
      <SheetSummary
        title={t('grading.replace.earlier')}
        gradedResult={earlier}
        pictures={earlierPictures}
      />
      <SheetSummary
        title={t('grading.replace.current')}
        gradedResult={sheet}
        pictures={sheet.pictures}
      />
      {losesWrittenMarks && <Notice tone="caution" message={t('grading.replace.losesMarks')} />}
    </Dialog>
  );
}
