import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import type { TokenRole } from '../src/contract/endpoint';
import type { Clock } from '../src/domain/common/time';

export interface TokenClaims {
  role: TokenRole;
  /** An instructor's account id, or the id of the one activity or session that the token is for. */
  subject: string;
  expiresAt: number;
  /** Claims that one feature defines and validates. */
  details?: Record<string, unknown>;
}

export interface TokenSigner {
  signToken(claims: TokenClaims): string;
  /** Returns null when `token` is malformed, forged or expired. */
  verifyToken(token: string): TokenClaims | null;
  /** HMAC-SHA256 of `message`. `purpose` separates the uses of the one secret. */
  computeMac(purpose: string, message: string): Buffer;
}

export function createTokenSigner(secret: string, clock: Clock): TokenSigner {
  const computeMac = (purpose: string, message: string) =>
    createHmac('sha256', secret).update(`${purpose}\0${message}`).digest();
  const key = computeMac('bearer-token', '');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({ key, algorithms: ['HS256'] });

  return {
    computeMac,
    signToken: claims => sign(claims),
    verifyToken(token) {
      try {
        const claims: TokenClaims = verify(token);
        return claims.expiresAt > clock.now() ? claims : null;
      } catch {
        return null;
      }
    },
  };
}
