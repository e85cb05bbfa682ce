import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import type { LiveActivity } from '../../../domain/live/records';
import { useEndActivity } from '../../../hooks/queries/live';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';

interface EndDockProps {
  activity: LiveActivity;
  countText: string;
  answeringCount: number;
}

export function EndDock({ activity, countText, answeringCount: count }: EndDockProps) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const endActivity = useEndActivity(activity.id);

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('live.end.title', { title: activity.title }),
      message: count > 0 ? t('live.end.stillAnswering', { count }) : t('live.end.nobodyAnswering'),
      confirmLabel: t('live.end.confirm'),
      cancelLabel: t('live.end.keepRunning'),
    });
    if (isConfirmed) endActivity.mutate();
  }

  return (
    <Dock title={countText} subtitle={t('live.running.stillAnswering', { answering: count })}>
      <Button
        variant="gold"
        className="min-w-24"
        label={t('live.end.action')}
        isLoading={endActivity.isPending}
        onPress={confirmEnd}
      />
    </Dock>
  );
}
