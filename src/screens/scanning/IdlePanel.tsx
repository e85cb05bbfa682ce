import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { needsReview } from '../../domain/grading/doubts';
import { findSuccessor } from '../../domain/grading/findSuccessor';
import type { GradedExam } from '../../domain/grading/gradeExam';
import type { SheetResult } from '../../domain/grading/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { ResultRow } from '../grading/ResultRow';
import { AllowanceNotice } from './AllowanceNotice';

const WIDE_RECENT_COUNT = 6;

interface IdlePanelProps {
  gradedExam: GradedExam;
  /** Saved since the scanner opened, newest first. */
  savedResults: SheetResult[];
  onCapture(): void;
}

/** The latest results and the scanner's controls, shown while it waits for a sheet. */
export function IdlePanel({ gradedExam, savedResults, onCapture }: IdlePanelProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const [savesAutomatically, setSavesAutomatically] = usePreference(
    'savesCleanSheetsAutomatically',
  );
  const { exam, gradedResults } = gradedExam;
  const reviewCount = gradedResults.filter(needsReview).length;
  const recentResults = new Set(
    savedResults
      .slice(0, isWide ? WIDE_RECENT_COUNT : 1)
      .flatMap(saved => findSuccessor(gradedResults, saved) ?? []),
  );

  return (
    <>
      <ScrollView tabIndex={0} className="-mx-4 -mt-2">
        {/* A fixed least height keeps the camera's picture from moving between sheets. */}
        <View className="min-h-[98px] justify-center">
          {[...recentResults].map(gradedResult => (
            <ResultRow key={gradedResult.result.id} variant="flat" gradedResult={gradedResult} />
          ))}
          {recentResults.size === 0 && (
            <View className="gap-0.5 px-4">
              <AppText variant="heading" headingLevel={2} numberOfLines={1}>
                {exam.name}
              </AppText>
              <AppText variant="small" color="muted">
                {t('scanning.instructions')}
              </AppText>
            </View>
          )}
        </View>
      </ScrollView>
      <AllowanceNotice gradedExam={gradedExam} />
      <SwitchRow
        label={t('scanning.autoSave')}
        description={t('scanning.autoSaveHint')}
        value={savesAutomatically}
        onChange={setSavesAutomatically}
      />
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="raised"
          icon={FileUp}
          label={t('scanning.import.title')}
          onPress={() => navigation.navigate('ImportScans', { examId: exam.id })}
        />
        <Button
          variant="outline"
          size="compact"
          className="grow"
          icon={Camera}
          label={t('scanning.captureNow')}
          onPress={onCapture}
        />
        {reviewCount > 0 && (
          <Button
            variant="gold"
            size="compact"
            className="grow"
            icon={Flag}
            label={t('scanning.review', { total: reviewCount })}
            onPress={() => navigation.navigate('ReviewQueue', { examId: exam.id })}
          />
        )}
      </View>
    </>
  );
}
