import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { Student } from '../../../domain/course/records';
import type { GradedResult } from '../../../domain/grading/gradeExam';
import { useEditResult, useSheetPictures } from '../../../hooks/queries/grading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { describeResult } from '../sheet/describeResult';
import { FieldCrop } from '../sheet/SheetCrop';

/** The handwritten name on a sheet that `student` may have filled in with a wrong digit. */
export function NearbySheet({
  gradedResult,
  student,
}: {
  gradedResult: GradedResult;
  student: Student;
}) {
  const { t } = useLocale();
  const { requestConfirmation, showSuccess } = useFeedback();
  const editResult = useEditResult();
  const { result } = gradedResult;
  const picture = useSheetPictures(result.pages.slice(0, 1)).data?.[0];
  const names = { name: student.name, owner: describeResult(gradedResult, t).title };

  async function confirmReassignment() {
    const isConfirmed = await requestConfirmation({
      title: t('grading.missing.reassignTitle', names),
      message: t('grading.missing.reassignMessage', names),
      confirmLabel: t('grading.missing.reassign'),
    });
    const edit = { kind: 'number', studentNumber: student.number } as const;
    if (isConfirmed && (await editResult({ resultId: result.id, edit }))) {
      showSuccess(t('grading.missing.reassigned', names));
    }
  }

  return (
    <Touchable onPress={confirmReassignment} className="min-h-11 gap-1.5 rounded-xl bg-raised p-2">
      <FieldCrop picture={picture} field="nameBox" maxScale={4} />
      <View className="flex-row gap-3 px-1">
        <AppText variant="small" color="muted" numberOfLines={1} className="flex-1">
          {`${result.studentNumber} · ${gradedResult.student?.name ?? t('grading.notOnRoster')}`}
        </AppText>
        <AppText variant="smallStrong">{t('grading.missing.reassign')}</AppText>
      </View>
    </Touchable>
  );
}
