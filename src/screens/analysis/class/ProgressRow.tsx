import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/BarChart/RatioBar';
import { ListRow } from '../../../components/ListRow';
import {
  isOverallProvisional,
  type StudentProgress,
} from '../../../domain/analysis/studentProgress';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { formatStanding, getStudentName } from '../../../i18n/describeStudentProgress';
import { formatRatio } from '../../../i18n/formatNumbers';
import { StudentTags } from '../StudentTags';

const MAX_LISTED_EXAM_COUNT = 3;

interface ProgressRowProps {
  progress: StudentProgress;
  hasRoster: boolean;
  onPress(): void;
}

export function ProgressRow({ progress, hasRoster, onPress }: ProgressRowProps) {
  const locale = useLocale();
  const isWide = useIsWideLayout();
  const { overallRatio, exams } = progress;
  const latestResults = exams
    .slice(-MAX_LISTED_EXAM_COUNT)
    .map(({ exam, standing }) => `${exam.name}: ${formatStanding(standing, locale)}`);
  return (
    <ListRow
      variant="flat"
      title={getStudentName(progress, locale)}
      subtitle={latestResults.join(' · ')}
      onPress={onPress}
      trailing={
        <>
          {isWide && overallRatio !== null && (
            <View className="w-56">
              <RatioBar ratio={overallRatio} />
            </View>
          )}
          <View className={isWide ? 'min-w-20 items-end' : 'items-end'}>
            <AppText variant="heading">
              {formatRatio(progress.overallRatio, locale.language)}
            </AppText>
            {isOverallProvisional(progress) && (
              <AppText variant="caption" color="muted">
                {locale.t('analysis.class.provisional')}
              </AppText>
            )}
          </View>
        </>
      }
    >
      <StudentTags progress={progress} hasRoster={hasRoster} />
    </ListRow>
  );
}
