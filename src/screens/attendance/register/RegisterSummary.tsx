import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Register } from '../../../domain/attendance/register';
import type { Course } from '../../../domain/course/records';
import { useSetMinimumPercent } from '../../../hooks/queries/attendance';
import { useLocale } from '../../../hooks/useLocale';
import { listRegisterFigures } from '../../../i18n/describeAttendance';
import { FigureTiles } from '../../analysis/FigureList';
import { StepperDialog } from '../StepperDialog';

export function RegisterSummary({ course, register }: { course: Course; register: Register }) {
  const locale = useLocale();
  const { t } = locale;
  const setMinimum = useSetMinimumPercent();
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = () => setIsEditing(false);
  return (
    <>
      <SectionHeading
        title={course.code}
        trailing={
          <Button
            variant="outline"
            size="compact"
            icon={Pencil}
            label={t('attendance.minimum.action', { percent: register.minimumPercent })}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <FigureTiles figures={listRegisterFigures(register, locale)} />
      {isEditing && (
        <StepperDialog
          title={t('attendance.minimum.title')}
          label={t('attendance.minimum.label')}
          hint={t('attendance.minimum.hint')}
          initialValue={register.minimumPercent}
          range={{ min: 0, max: 100, step: 5 }}
          isSaving={setMinimum.isPending}
          onSave={percent =>
            setMinimum.mutate({ courseId: course.id, percent }, { onSuccess: closeDialog })
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
