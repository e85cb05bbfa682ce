import { useContext } from 'react';
import { useStore } from 'zustand';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ExportOverlay } from '../../components/ExportOverlay';
import { AccountServicesContext, useAccountServices } from '../../hooks/useAccountServices';
import { SessionExpiredPrompt } from '../auth/SessionExpiredPrompt';
import { UpgradePrompt } from '../plan/UpgradePrompt';
import { LockCover } from './LockCover';

function AccountOverlays() {
  const { isLocked, isInBackground } = useStore(useAccountServices().appLock.store);
  if (isLocked || isInBackground) return <LockCover isLocked={isLocked} />;
  return (
    <>
      <ExportOverlay />
      <UpgradePrompt />
      <SessionExpiredPrompt />
      <ConfirmationDialog />
    </>
  );
}

/** Drawn inside the topmost open modal, so that the lock covers that modal too. */
export function AppOverlays() {
  return useContext(AccountServicesContext) ? <AccountOverlays /> : <ConfirmationDialog />;
}
