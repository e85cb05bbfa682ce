import { useQuery } from '@tanstack/react-query';
import { Button } from '../../src/components/Button';
import { authEndpoints } from '../../src/contract/auth';
import { useAction } from '../../src/hooks/queries/useAction';
import { useAppServices } from '../../src/hooks/useAppServices';
import { DEMO_ADDRESS } from '../demo/demoAccount';
import { DevBar } from '../DevBar';
import { fetchMailbox } from './fetchMailbox';

const POLL_INTERVAL_MS = 1000;

/** Shows the latest sign-in code, and signs in to the demo account with one tap. */
export function MailboxBar() {
  const { platform, backend, session } = useAppServices();
  const latestMessage = useQuery({
    queryKey: ['dev', 'mailbox'],
    queryFn: () => fetchMailbox(platform.serverUrl),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'online',
  }).data?.at(0);

  const signInToDemo = useAction(async () => {
    const recipient = { channel: 'email', address: DEMO_ADDRESS } as const;
    await backend.callEndpoint(authEndpoints.requestSignInCode, { recipient });
    const [message] = await fetchMailbox(platform.serverUrl, DEMO_ADDRESS);
    await session.signIn(recipient, message.code);
  });

  return (
    <DevBar
      title={latestMessage ? `Dev mailbox: ${latestMessage.code}` : 'Dev mailbox'}
      subtitle={latestMessage ? `Sent to ${latestMessage.to}` : 'Sign-in codes appear here'}
    >
      <Button
        variant="gold"
        size="compact"
        label="Demo login"
        isLoading={signInToDemo.isPending}
        onPress={() => signInToDemo.mutate()}
      />
    </DevBar>
  );
}
