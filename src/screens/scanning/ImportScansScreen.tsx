import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { MAX_BATCH_PAGE_COUNT } from '../../domain/grading/scanLimits';
import { useGradedExam } from '../../hooks/queries/gradedExams';
import { useScanImport } from '../../hooks/queries/scanning';
import { useAppServices } from '../../hooks/useAppServices';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { formatNumber } from '../../i18n/formatNumbers';
import type { ScreenProps } from '../../navigation/params';
import type { PickedFile } from '../../platform/types/files';
import { NotGeneratedState } from '../grading/NotGeneratedState';
import { PendingWorkRows } from '../grading/PendingWorkRows';
import { AllowanceNotice } from './AllowanceNotice';
import { ImportReport } from './ImportReport';
import { useLeaveConfirmation } from './useLeaveConfirmation';

const SCAN_FILE_OPTIONS = { mimeTypes: ['application/pdf', 'image/*'], allowsMultiple: true };

/** Mounted after the import, so that the exam is not regraded after every page. */
function NextSteps({ examId }: { examId: string }) {
  const { data: gradedExam } = useGradedExam(examId);
  return gradedExam && <PendingWorkRows gradedExam={gradedExam} />;
}

interface ImportStartProps {
  examId: string;
  onPickFiles(): unknown;
  onPickPhotos(): unknown;
}

function ImportStart({ examId, onPickFiles, onPickPhotos }: ImportStartProps) {
  const { t, language } = useLocale();
  return (
    <QueryView query={useGradedExam(examId)}>
      {gradedExam =>
        gradedExam.generations.length === 0 ? (
          <NotGeneratedState examId={examId} />
        ) : (
          <PageScroll>
            <AllowanceNotice gradedExam={gradedExam} />
            <EmptyState
              icon={FileUp}
              title={gradedExam.exam.name}
              message={t('scanning.import.introduction')}
            >
              <Button
                icon={FileUp}
                label={t('scanning.import.chooseFiles')}
                onPress={onPickFiles}
              />
              <Button
                variant="outline"
                icon={Images}
                label={t('scanning.import.choosePhotos')}
                onPress={onPickPhotos}
              />
            </EmptyState>
            <Notice
              tone="surface"
              title={t('scanning.import.tipsTitle')}
              message={t('scanning.import.tips', {
                limit: formatNumber(MAX_BATCH_PAGE_COUNT, language),
              })}
            />
          </PageScroll>
        )
      }
    </QueryView>
  );
}

export function ImportScansScreen({ route, navigation }: ScreenProps<'ImportScans'>) {
  const { t } = useLocale();
  const { examId } = route.params;
  const { files } = useAppServices().platform;
  const { showError } = useFeedback();
  const { progress, isRunning, startImport, cancelImport } = useScanImport(examId);
  const importPicked = (picking: Promise<PickedFile[]>) =>
    picking.then(picked => picked.length > 0 && startImport(picked), showError);
  const pickFiles = () => importPicked(files.pickFiles(SCAN_FILE_OPTIONS));

  useLeaveConfirmation(isRunning, {
    title: t('scanning.import.stopTitle'),
    message: t('scanning.import.resumeHint'),
    confirmLabel: t('scanning.import.stop'),
    cancelLabel: t('common.continue'),
  });

  return (
    <DetailPage title={t('scanning.import.title')}>
      {progress && (
        <ImportReport
          progress={progress}
          isRunning={isRunning}
          nextSteps={!isRunning && <NextSteps examId={examId} />}
        />
      )}
      {!progress && isRunning && (
        <PageScroll>
          <Skeleton cardCount={2} cardHeight={110} />
        </PageScroll>
      )}
      {!progress && !isRunning && (
        <ImportStart
          examId={examId}
          onPickFiles={pickFiles}
          onPickPhotos={() => importPicked(files.pickPhotos({ allowsMultiple: true }))}
        />
      )}
      {isRunning && (
        <Dock title={t('scanning.import.keepOpen')}>
          <Button variant="outlineOnDock" label={t('common.cancel')} onPress={cancelImport} />
        </Dock>
      )}
      {progress && !isRunning && (
        <Dock>
          <Button
            variant="outlineOnDock"
            className="grow"
            label={t('scanning.import.more')}
            onPress={pickFiles}
          />
          <Button
            variant="gold"
            className="grow"
            label={t('common.done')}
            onPress={() => navigation.popTo('Exam', { examId })}
          />
        </Dock>
      )}
    </DetailPage>
  );
}
