import Keyboard from 'lucide-react-native/icons/keyboard';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { findNearbySheets, type MissingStudent } from '../../../domain/grading/missingStudents';
import { useSetAbsences } from '../../../hooks/queries/grading';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { NearbySheet } from './NearbySheet';

const STATUSES = ['missing', 'absent', 'excused'] as const;
const MAX_VISIBLE_SHEETS = 2;

interface MissingStudentCardProps extends MissingStudent {
  gradedExam: GradedExam;
  onShowAllSheets(): void;
}

export function MissingStudentCard({
  gradedExam,
  student,
  status,
  onShowAllSheets,
}: MissingStudentCardProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const setAbsences = useSetAbsences();
  const { exam, gradedResults } = gradedExam;
  const nearbySheets = status === null ? findNearbySheets(gradedResults, student) : [];
  return (
    <Card role="group" aria-label={student.name} className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="bodyStrong">{student.name}</AppText>
          <AppText variant="small" color="muted">
            {student.number}
          </AppText>
        </View>
        <IconButton
          variant="raised"
          icon={Keyboard}
          label={t('grading.typing.title')}
          onPress={() =>
            navigation.navigate('TypeAnswers', { examId: exam.id, studentNumber: student.number })
          }
        />
      </View>
      <SegmentedControl
        label={student.name}
        options={STATUSES.map(value => ({ value, label: t(`grading.missing.statuses.${value}`) }))}
        value={status ?? 'missing'}
        onChange={value =>
          setAbsences.mutate({
            exam,
            studentNumbers: [student.number],
            status: value === 'missing' ? null : value,
          })
        }
      />
      {nearbySheets.length > 0 && (
        <AppText variant="small" color="muted">
          {t('grading.missing.nearbyHint')}
        </AppText>
      )}
      {nearbySheets.slice(0, MAX_VISIBLE_SHEETS).map(gradedResult => (
        <NearbySheet key={gradedResult.result.id} gradedResult={gradedResult} student={student} />
      ))}
      {nearbySheets.length > MAX_VISIBLE_SHEETS && (
        <Button
          variant="outline"
          size="compact"
          label={t('grading.missing.showAllNearby', { total: nearbySheets.length })}
          onPress={onShowAllSheets}
        />
      )}
    </Card>
  );
}
