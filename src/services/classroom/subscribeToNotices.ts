import { io as connectSocket } from 'socket.io-client';
import { NOTICE_EVENT, NOTICE_SOCKET_PATH } from '../../contract/classroom';
import type { Unsubscribe } from '../../platform/types/base';

/** Calls `listener` for each notice on `channel`, and on each connection, as one may be missed. */
export function subscribeToNotices(
  serverUrl: string,
  channel: string,
  listener: () => void,
): Unsubscribe {
  const socket = connectSocket(serverUrl, {
    path: NOTICE_SOCKET_PATH,
    auth: { channel },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });
  socket.on('connect', listener);
  socket.on(NOTICE_EVENT, listener);
  return () => void socket.disconnect();
}
