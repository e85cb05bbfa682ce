import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { PageScroll } from '../../components/PageScroll';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { ActionCard } from './ActionCard';
import { HeadlineCard } from './HeadlineCard';
import { JoinSyncDialog } from './JoinSyncDialog';
import { RestoreFromFileCard } from './RestoreFromFileCard';
import { SyncStatusCard } from './SyncStatusCard';

function RestoreFromSyncCard() {
  const { t } = useLocale();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <ActionCard
      icon={RefreshCw}
      title={t('sync.restore.fromSync.title')}
      message={t('sync.restore.fromSync.message')}
    >
      <Button label={t('sync.restore.fromSync.action')} onPress={() => setIsJoining(true)} />
      {isJoining && <JoinSyncDialog onClose={() => setIsJoining(false)} />}
    </ActionCard>
  );
}

export function RestoreWorkspaceScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { isEnabled, isRunning, lastSyncedAt } = useSyncStatus();
  const openCourses = () => navigation.navigate('Tabs', { screen: 'Courses' }, { pop: true });
  return (
    <DetailPage title={t('sync.restore.title')}>
      <PageScroll>
        {isEnabled ? (
          <SyncStatusCard>
            <Button
              label={t('sync.restore.openCourses')}
              isLoading={isRunning && lastSyncedAt === null}
              onPress={openCourses}
            />
          </SyncStatusCard>
        ) : (
          <>
            <HeadlineCard
              icon={KeyRound}
              title={t('sync.restore.headline')}
              lines={[t('sync.restore.message')]}
            />
            <RestoreFromSyncCard />
          </>
        )}
        <RestoreFromFileCard onRestored={openCourses} />
      </PageScroll>
    </DetailPage>
  );
}
