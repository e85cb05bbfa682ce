import type { Admission } from '../../contract/classroom';
import { ConnectionError } from '../../contract/errors';
import { useActivityProjection } from '../../hooks/queries/projector';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { describeSubmittedCount } from '../../i18n/describeSubmittedCount';
import { ItemResults } from './ItemResults';
import { JoinPanel } from './JoinPanel';
import { Leaderboard } from './Leaderboard';
import { ProjectorPage } from './ProjectorPage';
import { ProjectorPlaceholder } from './ProjectorPlaceholder';
import { ResultsSlide } from './ResultsSlide';

export function ActivityProjection({ admission }: { admission: Admission }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { data: view, error } = useActivityProjection(admission);
  if (!view) return <ProjectorPlaceholder error={error} />;

  const { title } = admission;
  const countText = describeSubmittedCount(view.responseCount, view.rosterSize, t);
  if (view.leaderboard) {
    return (
      <ResultsSlide title={title}>
        <Leaderboard {...view} leaderboard={view.leaderboard} />
      </ResultsSlide>
    );
  }
  if (view.itemResults) {
    return (
      <ResultsSlide title={title} caption={countText}>
        <ItemResults results={view.itemResults} />
      </ResultsSlide>
    );
  }
  // The code still works while this computer is offline; only the count is out of date.
  const isDisconnected = !isOnline || error instanceof ConnectionError;
  return (
    <ProjectorPage>
      <JoinPanel
        {...view}
        title={title}
        countText={isDisconnected ? t('common.errors.connectionNeeded') : countText}
      />
    </ProjectorPage>
  );
}
