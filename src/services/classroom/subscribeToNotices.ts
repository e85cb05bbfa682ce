import { io as connectSocket } from 'socket.io-client';
import { NOTICE_EVENT, NOTICE_SOCKET_PATH } from '../../contract/classroom';
import type { Unsubscribe } from '../../platform/types/base';

/** Calls `listener` for each notice on `channel`, and on each connection, as one may be missed. */
export function subscribeToNotices(
  serverUrl: string,
  channel: string,
  listener: (isFirstConnection: boolean) => void,
): Unsubscribe {
  const socket = connectSocket(serverUrl, {
    path: NOTICE_SOCKET_PATH,
    auth: { channel },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });
  let isFirstAttempt = true;
  socket.io.on('reconnect_attempt', () => (isFirstAttempt = false));
  socket.on('connect', () => listener(isFirstAttempt));
  socket.on(NOTICE_EVENT, () => listener(false));
  return () => void socket.disconnect();
}
