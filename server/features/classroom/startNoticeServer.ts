import type { Server as HttpServer } from 'node:http';
import { Server as SocketServer } from 'socket.io';
import { NOTICE_EVENT, NOTICE_SOCKET_PATH } from '../../../src/contract/classroom';
import type { ServerContext, StopFunction } from '../../context';
import type { Database } from '../../database/database';
import { listenToRelay } from './listenToRelay';
import { throttleNotices } from './notices';
import { readSignedValue } from './signedValues';

/** A client sends nothing but its handshake. */
const MAX_MESSAGE_BYTES = 1024;

/** Accepts sockets that name a signed channel, and forwards that channel's notices to them. */
export function startNoticeServer(
  httpServer: HttpServer,
  { logger, tokenSigner }: ServerContext,
  db: Database,
): StopFunction {
  const sockets = new SocketServer(httpServer, {
    path: NOTICE_SOCKET_PATH,
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  sockets.use((socket, next) => {
    const channel: unknown = socket.handshake.auth.channel;
    const isSigned =
      typeof channel === 'string' && readSignedValue(tokenSigner, 'notice-channel', channel);
    next(isSigned ? undefined : new Error('Handshake has no valid auth.channel'));
  });
  sockets.on('connection', socket => socket.join(socket.handshake.auth.channel));

  const stopListening = listenToRelay(db, logger, {
    // Each process throttles only its own notices, so their sum is throttled again here.
    onNotice: throttleNotices(channel => sockets.to(channel).emit(NOTICE_EVENT)),
    onConnect: () => sockets.emit(NOTICE_EVENT),
  });

  return async () => {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect elsewhere.
    sockets.engine.close();
    await stopListening();
  };
}
