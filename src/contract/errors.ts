import type { Refusal } from './refusal';

/** The server was unreachable or timed out. The call may or may not have been committed. */
export class ConnectionError extends Error {}

/** The server declined the call. `message` is the server's text, in the user's language. */
export class RefusedCallError extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusedWith(error: unknown, refusal: Refusal): boolean {
  return error instanceof RefusedCallError && error.code === refusal.code;
}
