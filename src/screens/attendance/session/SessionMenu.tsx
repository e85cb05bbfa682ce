import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { MenuButton } from '../../../components/ActionMenu';
import { useDeleteSession, useSetSessionWeek } from '../../../hooks/queries/attendance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import type { SessionDetail } from '../../../services/attendance/loadAttendance';
import { StepperDialog } from '../StepperDialog';

export function SessionMenu({ course, session }: SessionDetail) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const setWeek = useSetSessionWeek();
  const deleteSession = useDeleteSession();
  const [isEditingWeek, setIsEditingWeek] = useState(false);
  const closeDialog = () => setIsEditingWeek(false);

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('attendance.delete.title', { week: session.week }),
      message: t('attendance.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteSession.mutate(session, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <MenuButton
        actions={[
          {
            icon: Calendar,
            label: t('attendance.changeWeek'),
            onPress: () => setIsEditingWeek(true),
          },
          { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: confirmDelete },
        ]}
      />
      {isEditingWeek && (
        <StepperDialog
          title={t('attendance.changeWeek')}
          label={t('attendance.week')}
          initialValue={session.week}
          range={{ min: 1, max: course.weekCount }}
          isSaving={setWeek.isPending}
          onSave={week => setWeek.mutate({ id: session.id, week }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
