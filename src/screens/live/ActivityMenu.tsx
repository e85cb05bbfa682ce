import Copy from 'lucide-react-native/icons/copy';
import Presentation from 'lucide-react-native/icons/presentation';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type MenuAction, MenuButton } from '../../components/ActionMenu';
import type { LiveActivity } from '../../domain/live/records';
import { useCopyToDraft, useDeleteActivity } from '../../hooks/queries/live';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { ProjectorDialog } from '../classroom/ProjectorDialog';

export function ActivityMenu({ activity }: { activity: LiveActivity }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const copyToDraft = useCopyToDraft();
  const deleteActivity = useDeleteActivity();
  const [isProjectorDialogOpen, setIsProjectorDialogOpen] = useState(false);

  function openCopy() {
    copyToDraft.mutate(activity, {
      onSuccess: activityId => navigation.push('Activity', { activityId }),
    });
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('live.delete.title', { title: activity.title }),
      message: t(`live.delete.${activity.state}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteActivity.mutate(activity.id, { onSuccess: () => navigation.goBack() });
  }

  const stateActions: MenuAction[] =
    activity.state === 'ended'
      ? [
          { icon: RotateCcw, label: t('live.runAgain'), onPress: openCopy },
          {
            icon: Presentation,
            label: t('classroom.projector.title'),
            onPress: () => setIsProjectorDialogOpen(true),
          },
        ]
      : [{ icon: Copy, label: t('live.duplicate'), onPress: openCopy }];
  return (
    <>
      <MenuButton
        actions={[
          ...stateActions,
          { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: confirmDelete },
        ]}
      />
      {isProjectorDialogOpen && (
        <ProjectorDialog sessionId={activity.id} onClose={() => setIsProjectorDialogOpen(false)} />
      )}
    </>
  );
}
