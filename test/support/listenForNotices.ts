import { io as connectSocket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { NOTICE_SOCKET_PATH } from '../../src/contract/classroom';

/** Resolves, once connected, with a spy that receives every event and its payload. */
export async function listenForNotices(serverUrl: string, channel: string) {
  const socket = connectSocket(serverUrl, { path: NOTICE_SOCKET_PATH, auth: { channel } });
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  const listener = vi.fn();
  socket.onAny(listener);
  return listener;
}
