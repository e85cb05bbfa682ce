import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { ListRow } from '../../components/ListRow';
import { PageScroll } from '../../components/PageScroll';
import { RowGroup } from '../../components/RowGroup';
import { useSyncStatus, useTurnOffSync } from '../../hooks/queries/sync';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { SessionExpiredNotice } from '../auth/SessionExpiredNotice';
import { ConflictLogRow } from './conflicts/ConflictLogRow';
import { HeadlineCard } from './HeadlineCard';
import { RecoveryCodeRow } from './recoveryCode/RecoveryCodeRow';
import { RemovedFromServerNotice } from './RemovedFromServerNotice';
import { StorageRow } from './StorageRow';
import { SyncStatusCard } from './SyncStatusCard';
import { TurnOnSyncButton } from './TurnOnSyncButton';

const BENEFITS = [
  { name: 'devices', icon: MonitorSmartphone },
  { name: 'encryption', icon: Lock },
  { name: 'offline', icon: WifiOff },
  { name: 'code', icon: KeyRound },
] as const;

function SyncIntroduction() {
  const { t } = useLocale();
  return (
    <>
      <RemovedFromServerNotice />
      <HeadlineCard
        icon={MonitorSmartphone}
        title={t('sync.off.title')}
        lines={[t('sync.off.message')]}
      >
        <TurnOnSyncButton />
      </HeadlineCard>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            variant="flat"
            icon={icon}
            title={t(`sync.benefits.${name}.title`)}
            subtitle={t(`sync.benefits.${name}.text`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function SyncOverview() {
  const { t } = useLocale();
  const { sync } = useAccountServices();
  const { phase, isRunning } = useSyncStatus();
  const { requestConfirmation } = useFeedback();
  const turnOff = useTurnOffSync();

  async function confirmTurnOff() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.turnOff.title'),
      message: t('sync.turnOff.message'),
      confirmLabel: t('sync.turnOff.action'),
    });
    if (isConfirmed) turnOff.mutate();
  }

  return (
    <>
      <SyncStatusCard>
        <Button
          label={t('sync.syncNow')}
          isLoading={isRunning}
          isDisabled={phase === 'offline' || phase === 'signInNeeded'}
          onPress={sync.requestSync}
        />
      </SyncStatusCard>
      <RowGroup>
        <RecoveryCodeRow subtitle={t('sync.code.forSync')} />
        <ConflictLogRow />
        <StorageRow />
      </RowGroup>
      <Button variant="outline" label={t('sync.turnOff.action')} onPress={confirmTurnOff} />
    </>
  );
}

export function SyncScreen() {
  const { t } = useLocale();
  const { isEnabled } = useSyncStatus();
  return (
    <DetailPage title={t('sync.title')}>
      <PageScroll>
        <SessionExpiredNotice />
        {isEnabled ? <SyncOverview /> : <SyncIntroduction />}
      </PageScroll>
    </DetailPage>
  );
}
