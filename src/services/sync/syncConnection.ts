import type { Session } from '../backend/createSession';
import type { Replica } from '../workspace/openReplica';
import type { BlobCodec } from './blobCodec';

/** What one round of sync works with. */
export interface SyncConnection {
  replica: Replica;
  workspaceId: string;
  codec: BlobCodec;
  callEndpoint: Session['callEndpoint'];
  /** Called after each page and each file. */
  onProgress(): void;
}
