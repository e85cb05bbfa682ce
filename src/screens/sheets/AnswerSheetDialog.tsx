import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ControlLabel } from '../../components/ControlLabel';
import { Dialog } from '../../components/Dialog';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import type { Exam, ExamGeneration } from '../../domain/exam/records';
import { useExportSheets, useSheetSetup } from '../../hooks/queries/sheets';
import { useLocale } from '../../hooks/useLocale';

const DEFAULT_SPARE_COUNT = 5;
const MAX_SPARE_COUNT = 200;

interface AnswerSheetDialogProps {
  exam: Exam;
  generation: ExamGeneration;
  onClose(): void;
}

export function AnswerSheetDialog({ exam, generation, onClose }: AnswerSheetDialogProps) {
  const { t } = useLocale();
  const setupQuery = useSheetSetup(exam.courseId);
  const exportSheets = useExportSheets(exam, generation);
  const [prefersNamed, setPrefersNamed] = useState(true);
  const [spareCount, setSpareCount] = useState(DEFAULT_SPARE_COUNT);
  const [hasSignatureList, setHasSignatureList] = useState(true);
  const hasRoster = Boolean(setupQuery.data?.studentCount);
  const isNamed = prefersNamed && hasRoster;
  const namedHintKey =
    generation.booklets.length > 1 ? 'sheet.dialog.namedBookletHint' : 'sheet.dialog.namedHint';

  function createPdf() {
    onClose();
    return exportSheets(
      isNamed ? { kind: 'named', spareCount, hasSignatureList } : { kind: 'blank' },
    );
  }

  return (
    <Dialog
      title={t('sheet.dialog.title')}
      onClose={onClose}
      actions={
        <Button
          className="grow"
          icon={FileText}
          label={t('sheet.dialog.createPdf')}
          isDisabled={!setupQuery.data}
          onPress={createPdf}
        />
      }
    >
      <QueryView query={setupQuery} isInline skeleton={<Skeleton cardCount={2} />}>
        {({ studentCount, paperSize }) => (
          <>
            <View role="radiogroup" aria-label={t('sheet.dialog.title')}>
              <ChoiceRow
                kind="radio"
                label={t('sheet.dialog.named')}
                description={
                  hasRoster
                    ? t(namedHintKey, { count: studentCount })
                    : t('sheet.dialog.needsRoster')
                }
                isChecked={isNamed}
                isDisabled={!hasRoster}
                onPress={() => setPrefersNamed(true)}
              />
              <ChoiceRow
                kind="radio"
                label={t('sheet.dialog.blank')}
                description={t('sheet.dialog.blankHint')}
                isChecked={!isNamed}
                onPress={() => setPrefersNamed(false)}
              />
            </View>
            {isNamed && (
              <View className="gap-3 rounded-xl border border-divider p-3">
                <View className="flex-row items-center gap-3">
                  <ControlLabel label={t('sheet.dialog.spares')} />
                  <Stepper
                    label={t('sheet.dialog.spares')}
                    value={spareCount}
                    min={0}
                    max={MAX_SPARE_COUNT}
                    onChange={setSpareCount}
                  />
                </View>
                <SwitchRow
                  label={t('sheet.dialog.signatureList')}
                  description={t('sheet.dialog.signatureListHint')}
                  value={hasSignatureList}
                  onChange={setHasSignatureList}
                />
              </View>
            )}
            <AppText variant="small" color="muted">
              {t(`sheet.dialog.printingAdvice.${paperSize}`)}
            </AppText>
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
