import clsx from 'clsx';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { CameraDenied } from '../../components/CameraDenied';
import { DetailPage } from '../../components/DetailPage';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { listMissingStudents } from '../../domain/grading/missingStudents';
import type { SheetResult } from '../../domain/grading/records';
import { useGradedExam } from '../../hooks/queries/gradedExams';
import { toDisplayedPicture } from '../../hooks/queries/grading';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import type { CameraFailure } from '../../platform/types/base';
import { layout } from '../../theme';
import { NotGeneratedState } from '../grading/NotGeneratedState';
import { CapturePanel } from './CapturePanel';
import { IdlePanel } from './IdlePanel';
import { useSheetCapture } from './useSheetCapture';
import { Viewfinder } from './Viewfinder';

function Scanner({
  gradedExam,
  onFailure,
}: {
  gradedExam: GradedExam;
  onFailure(failure: CameraFailure): void;
}) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const capture = useSheetCapture(gradedExam.exam.id);
  const [savedResults, setSavedResults] = useState<SheetResult[]>([]);
  const { scan, dismissScan } = capture;
  const picture = useMemo(() => scan && toDisplayedPicture(scan), [scan]);
  const missingCount = useMemo(() => listMissingStudents(gradedExam).length, [gradedExam]);
  const total = gradedExam.roster.length;
  const title =
    total > 0
      ? t('scanning.progress', { scanned: total - missingCount, total })
      : t('scanning.progressWithoutRoster', { scanned: gradedExam.results.length });

  function handleSaved(saved: SheetResult) {
    setSavedResults([saved, ...savedResults]);
    dismissScan({ wasSaved: true });
  }

  return (
    <View
      role="main"
      className={clsx('flex-1 bg-camera', isWide ? 'flex-row' : 'flex-col')}
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Viewfinder title={title} capture={capture} capturedPicture={picture} onFailure={onFailure} />
      <View
        className={clsx(
          'gap-3 bg-surface px-4',
          isWide ? 'w-[400px]' : 'max-h-[72%] rounded-t-[20px]',
        )}
        style={{
          paddingTop: layout.gutter + (isWide ? insets.top : 0),
          paddingBottom: layout.gutter + insets.bottom,
        }}
      >
        {scan && picture ? (
          <CapturePanel
            key={scan.result.id}
            gradedExam={gradedExam}
            scan={scan}
            picture={picture}
            onSaved={handleSaved}
            onRetake={() => dismissScan({ wasSaved: false })}
          />
        ) : (
          <IdlePanel
            gradedExam={gradedExam}
            savedResults={savedResults}
            onCapture={capture.captureNow}
          />
        )}
      </View>
    </View>
  );
}

export function ScannerScreen({ route, navigation }: ScreenProps<'Scanner'>) {
  const { t } = useLocale();
  const { examId } = route.params;
  const query = useGradedExam(examId);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const title = t('scanning.title');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (query.data?.generations.length && !failure)
    return <Scanner gradedExam={query.data} onFailure={setFailure} />;
  return (
    <DetailPage title={title}>
      <QueryView query={query}>
        {() =>
          failure ? (
            <PageScroll>
              <CameraDenied
                failure={failure}
                purpose={t('scanning.cameraPurpose')}
                onRetry={() => setFailure(null)}
              >
                <Button
                  variant="outline"
                  label={t('scanning.import.title')}
                  onPress={() => navigation.replace('ImportScans', { examId })}
                />
              </CameraDenied>
            </PageScroll>
          ) : (
            <NotGeneratedState examId={examId} />
          )
        }
      </QueryView>
    </DetailPage>
  );
}
