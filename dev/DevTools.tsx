import { useContext } from 'react';
import { AccountServicesContext } from '../src/hooks/useAccountServices';
import { useSessionState } from '../src/hooks/useAppServices';
import { ClassroomTools } from './classroom/ClassroomTools';
import { DemoSeeder } from './demo/DemoSeeder';
import { isDemoAddress } from './demo/demoAccount';
import { MailboxBar } from './mailbox/MailboxBar';
import { ScreenTargetProbe } from './screens/ScreenTargetProbe';

export function DevTools() {
  const { account, isExpired } = useSessionState();
  const isWorkspaceOpen = useContext(AccountServicesContext) !== null;
  if (!account || isExpired) return <MailboxBar />;
  if (!isWorkspaceOpen) return null;
  return (
    <>
      <ClassroomTools />
      <ScreenTargetProbe />
      {isDemoAddress(account.address) && <DemoSeeder />}
    </>
  );
}
