import type { Endpoint, EndpointInput, EndpointOutput } from '../../src/contract/endpoint';
import type { Refusal } from '../../src/contract/refusal';
import type { Language } from '../../src/domain/common/language';
import type { TokenClaims } from '../tokenSigner';

/** Thrown by an action to answer with `refusal`. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Refused with code ${refusal.code}`);
  }
}

export interface Caller<Claims = TokenClaims | null> {
  /** Verified, and of the role that the endpoint requires. Null for a public endpoint. */
  claims: Claims;
  language: Language;
  ipAddress: string;
}

export interface Route {
  endpoint: Endpoint;
  handle(input: object, caller: Caller): Promise<object>;
}

type Handler<Definition extends Endpoint> = (
  input: EndpointInput<Definition>,
  caller: Caller<Definition['access'] extends 'public' ? null : TokenClaims>,
) => Promise<EndpointOutput<Definition>>;

export function createRoute<Definition extends Endpoint>(
  endpoint: Definition,
  handle: Handler<Definition>,
): Route {
  return { endpoint, handle };
}
