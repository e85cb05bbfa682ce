import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { findNumberDoubt } from '../../domain/grading/doubts';
import { applyEdit } from '../../domain/grading/editResult';
import { gradeDraft, type GradedExam } from '../../domain/grading/gradeExam';
import type { SheetResult } from '../../domain/grading/records';
import type { DisplayedPicture } from '../../hooks/queries/grading';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { formatScore } from '../../i18n/formatNumbers';
import type { PageScan } from '../../services/scanning/createPageReader';
import { AnswerGrid } from '../grading/sheet/AnswerGrid';
import { describeResult } from '../grading/sheet/describeResult';
import type { EditableSheet, SheetProps } from '../grading/sheet/editableSheet';
import { IdentityButtons } from '../grading/sheet/IdentityButtons';
import { ResultHeader } from '../grading/sheet/ResultHeader';
import { FieldCrop } from '../grading/sheet/SheetCrop';
import { SheetDoubts } from '../grading/sheet/SheetDoubts';
import { StatusCounts } from '../grading/sheet/StatusCounts';
import { useDraftSaving } from '../grading/sheet/useDraftSaving';
import { useLeaveConfirmation } from './useLeaveConfirmation';

function AnswersSummary({ sheet }: SheetProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWideLayout();
  const closeDialog = () => setIsOpen(false);
  if (isWide) {
    return (
      <>
        <StatusCounts score={sheet.score} />
        <AnswerGrid sheet={sheet} />
        <IdentityButtons sheet={sheet} />
      </>
    );
  }
  return (
    <View className="-my-1 -mr-4 flex-row items-center">
      <StatusCounts score={sheet.score} />
      <Button
        variant="plain"
        size="compact"
        label={t('scanning.allAnswers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('scanning.allAnswers')}
          onClose={closeDialog}
          actions={<Button className="grow" label={t('common.done')} onPress={closeDialog} />}
        >
          <ResultHeader gradedResult={sheet} />
          <IdentityButtons sheet={sheet} />
          <AnswerGrid sheet={sheet} />
        </Dialog>
      )}
    </View>
  );
}

interface CapturePanelProps {
  gradedExam: GradedExam;
  scan: PageScan;
  picture: DisplayedPicture;
  onSaved(saved: SheetResult): void;
  onRetake(): void;
}

/** A captured sheet with its score and doubts, which can be corrected before it is saved. */
export function CapturePanel({ gradedExam, scan, picture, onSaved, onRetake }: CapturePanelProps) {
  const { t, language } = useLocale();
  const { clock } = useAccountServices().workspace;
  const [savesAutomatically] = usePreference('savesCleanSheetsAutomatically');
  const [result, setResult] = useState(scan.result);
  const gradedResult = useMemo(() => gradeDraft(gradedExam, result), [gradedExam, result]);
  const sheet: EditableSheet = {
    ...gradedResult,
    gradedExam,
    pictures: [picture],
    applyEdit: edit => setResult(current => applyEdit(current, edit, clock.now())),
  };
  const { earlier, isSaving, requestSave, replacePrompt } = useDraftSaving(
    sheet,
    scan.jpegBytes,
    onSaved,
  );
  useLeaveConfirmation(!isSaving, {
    title: t('scanning.unsaved.title'),
    message: t('scanning.unsaved.message', { name: describeResult(sheet, t).title }),
    confirmLabel: t('common.unsaved.discard'),
    isDestructive: true,
  });

  const handleCaptured = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(
      `${describeResult(sheet, t).title}, ${formatScore(sheet.score, language)}`,
    );
    if (savesAutomatically) requestSave();
  });
  useEffect(() => handleCaptured(), []);

  const pageCount = scan.layout.pages.length;
  const showsName =
    result.isNumberUnconfirmed && result.pages[0].isHandFilled && !findNumberDoubt(sheet.doubts);
  return (
    <>
      <ResultHeader gradedResult={sheet} />
      <ScrollView tabIndex={0} className="-mx-4" keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 py-1">
          {pageCount > 1 && (
            <Notice
              tone="neutral"
              message={t('scanning.pageOf', { number: scan.pageIndex + 1, pageCount })}
            />
          )}
          {earlier && (
            <Notice
              tone="caution"
              message={t('grading.replace.message', { name: describeResult(earlier, t).title })}
            />
          )}
          {showsName && <FieldCrop picture={picture} field="nameBox" maxScale={3} />}
          <SheetDoubts sheet={sheet} />
          <AnswersSummary sheet={sheet} />
        </View>
      </ScrollView>
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={t('scanning.retake')}
          isDisabled={isSaving}
          onPress={onRetake}
        />
        <Button
          className="flex-1"
          label={t('grading.saveAndNext')}
          isLoading={isSaving}
          onPress={requestSave}
        />
      </View>
      {replacePrompt}
    </>
  );
}
