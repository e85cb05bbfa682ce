import { HOUR_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';
import type { TokenSigner } from '../../tokenSigner';
import type { CodeResolver } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import { readSignedValue, signValue } from '../classroom/signedValues';

const QR_TOKEN_PURPOSE = 'live-qr';

export function createQrToken(tokenSigner: TokenSigner, joinCode: string): string {
  return signValue(tokenSigner, QR_TOKEN_PURPOSE, joinCode);
}

export function createLiveCodeResolver(
  { tokenSigner }: ServerContext,
  { store }: Classroom,
): CodeResolver {
  async function resolveTypedCode(joinCode: string) {
    const session = await store.findSessionByCode(joinCode);
    return session?.kind === 'live' ? session : null;
  }
  return {
    joinTokenLifetimeMs: 4 * HOUR_MS,
    resolveTypedCode,
    async resolveQrToken(token) {
      const joinCode = readSignedValue(tokenSigner, QR_TOKEN_PURPOSE, token);
      return joinCode ? resolveTypedCode(joinCode) : null;
    },
  };
}
