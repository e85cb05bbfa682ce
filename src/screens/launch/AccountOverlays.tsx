import { useStore } from 'zustand';
import { ExportOverlay } from '../../components/ExportOverlay';
import { useAccountServices } from '../../hooks/useAccountServices';
import { SessionExpiredPrompt } from '../auth/SessionExpiredPrompt';
import { UpgradePrompt } from '../plan/UpgradePrompt';
import { LockCover } from './LockCover';

/** Drawn inside the topmost open modal, so that the lock covers that modal too. */
export function AccountOverlays() {
  const { isLocked, isInBackground } = useStore(useAccountServices().appLock.store);
  if (isLocked || isInBackground) return <LockCover isLocked={isLocked} />;
  return (
    <>
      <ExportOverlay />
      <UpgradePrompt />
      <SessionExpiredPrompt />
    </>
  );
}
