import type { Server } from 'node:http';
import type { Logger } from 'pino';
import type { Clock } from '../src/domain/common/time';
import type { PurchaseVerifier } from './features/account/purchaseVerifier';
import type { Route } from './http/route';
import type { RateLimiter } from './rateLimiter';
import type { MailSender, SmsSender } from './senders/types';
import type { TokenSigner } from './tokenSigner';

/** What an entry point hands to the server. */
export interface ServerOptions {
  clock: Clock;
  logger: Logger;
  mail: MailSender;
  /** Phone sign-in is offered only when this is given. */
  sms?: SmsSender;
  /** Purchases are accepted only when this is given. */
  purchases?: PurchaseVerifier;
  /** Each account's storage for sync. The default is DEFAULT_SYNC_QUOTA_BYTES. */
  syncQuotaBytes?: number;
  /** The root of every signature and keyed hash. */
  secret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

/** What every feature can use. */
export interface ServerContext extends ServerOptions {
  rateLimiter: RateLimiter;
  tokenSigner: TokenSigner;
}

export type StopFunction = () => Promise<void>;

export interface Feature {
  routes: Route[];
  /** Starts background work on the listening server. */
  start?(httpServer: Server): Promise<StopFunction>;
  /** Deletes or closes what has expired. Every process runs it periodically. */
  purgeExpired?(): Promise<void>;
}
