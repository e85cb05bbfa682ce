import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import FileText from 'lucide-react-native/icons/file-text';
import Grip from 'lucide-react-native/icons/grip';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ControlLabel, type ControlLabelProps } from '../../../components/ControlLabel';
import { IconBadge } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { isKeyOnly } from '../../../domain/exam/items';
import type { Exam, ExamGeneration } from '../../../domain/exam/records';
import { useExamExports, usePaperSettings } from '../../../hooks/queries/exams';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { AnswerSheetDialog } from '../../sheets/AnswerSheetDialog';
import { PaperLayoutDialog } from './PaperLayoutDialog';

interface PrintSegmentProps {
  exam: Exam;
  generation: ExamGeneration;
}

function DocumentCard({
  icon,
  children,
  ...labelProps
}: PropsWithChildren<ControlLabelProps & { icon: LucideIcon }>) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} />
        <ControlLabel {...labelProps} />
      </View>
      <View className="flex-row flex-wrap gap-3">{children}</View>
    </Card>
  );
}

function PaperCard({ exam, generation, onPrint }: PrintSegmentProps & { onPrint(): unknown }) {
  const { t } = useLocale();
  const settings = usePaperSettings(exam.id).data;
  const [isEditingLayout, setIsEditingLayout] = useState(false);
  const description =
    settings &&
    [
      t('exams.layout.columnCount', { count: settings.columnCount }),
      settings.durationMinutes === null
        ? t('exams.layout.noDuration')
        : t('paper.minutes', { count: settings.durationMinutes }),
    ].join(' · ');
  return (
    <DocumentCard icon={FileText} label={t('exams.print.paper')} description={description}>
      <Button
        size="compact"
        className="grow"
        icon={Printer}
        label={t('exams.print.printPaper')}
        onPress={onPrint}
      />
      <Button
        size="compact"
        variant="outline"
        label={t('exams.layout.action')}
        onPress={() => setIsEditingLayout(true)}
      />
      {isEditingLayout && settings && (
        <PaperLayoutDialog
          examId={exam.id}
          bookletCount={generation.booklets.length}
          settings={settings}
          onClose={() => setIsEditingLayout(false)}
        />
      )}
    </DocumentCard>
  );
}

export function PrintSegment({ exam, generation }: PrintSegmentProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { exportPaper, exportLargePrint, exportKey } = useExamExports(exam, generation);
  const [isPrintingSheets, setIsPrintingSheets] = useState(false);
  const hasPaper = !isKeyOnly(generation);
  return (
    <>
      {generation.id === exam.currentGenerationId && (
        <ListRow
          icon={ListChecks}
          title={t(hasPaper ? 'exams.review.title' : 'exams.review.keyOnlyTitle')}
          subtitle={t(hasPaper ? 'exams.review.summary' : 'exams.review.keyOnlySummary')}
          onPress={() => navigation.navigate('ExamQuestions', { examId: exam.id })}
        />
      )}
      {hasPaper && <PaperCard exam={exam} generation={generation} onPrint={exportPaper} />}
      <DocumentCard
        icon={Grip}
        label={t('exams.print.sheets')}
        description={t('exams.print.sheetsHint')}
      >
        <Button
          size="compact"
          className="grow"
          icon={Printer}
          label={t('exams.print.printSheets')}
          onPress={() => setIsPrintingSheets(true)}
        />
      </DocumentCard>
      <RowGroup>
        {hasPaper && (
          <ListRow
            variant="flat"
            icon={ALargeSmall}
            title={t('exams.print.largePrint')}
            subtitle={t('exams.print.largePrintHint')}
            onPress={exportLargePrint}
          />
        )}
        <ListRow
          variant="flat"
          icon={KeyRound}
          title={t('exams.key.print')}
          subtitle={t('exams.print.keysHint')}
          onPress={exportKey}
        />
      </RowGroup>
      {isPrintingSheets && (
        <AnswerSheetDialog
          exam={exam}
          generation={generation}
          onClose={() => setIsPrintingSheets(false)}
        />
      )}
    </>
  );
}
