import { createAuthRoutes } from '../../server/features/auth/routes';
import { createApi } from '../../server/http/createApi';
import { createTokenSigner } from '../../server/tokenSigner';
import type { Refusal } from '../../src/contract/refusal';
import type { Language } from '../../src/domain/common/language';
import { createBackend } from '../../src/services/backend/createBackend';
import { createServerOptions } from './createServerOptions';
import { createMemoryAccountFeatures } from './memory/accountFeatures';
import { createMemoryAuthStore, type MemoryAccounts } from './memory/auth';
import { createMemoryClassroomFeatures } from './memory/classroomFeatures';
import { createMemoryRateLimiter } from './memory/rateLimiter';

export type Fault =
  | { kind: 'delay'; delayMs: number }
  /** The request never reaches the server. */
  | { kind: 'fail' }
  /** The server handles the request, and its response never arrives. */
  | { kind: 'loseResponse' }
  | { kind: 'refuse'; refusal: Refusal };

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** The server's own routes and actions over in-memory stores, with faults that a test can set. */
export function createMemoryBackend() {
  const options = createServerOptions();
  const context = {
    ...options,
    rateLimiter: createMemoryRateLimiter(options.clock),
    tokenSigner: createTokenSigner(options.secret, options.clock),
  };
  const accountsById: MemoryAccounts = new Map();
  const features = [
    ...createMemoryAccountFeatures(context, accountsById),
    ...createMemoryClassroomFeatures(context),
  ];
  const authRoutes = createAuthRoutes(context, createMemoryAuthStore(accountsById));
  const api = createApi([...authRoutes, ...features.flatMap(feature => feature.routes)], context);

  /** Creates one device's connection, which has its own faults and request log. */
  function connectClient(language: Language = 'en') {
    const requestPaths: string[] = [];
    let getFault: (path: string) => Fault | null = () => null;

    async function handleFetch(input: URL | Request | string): Promise<Response> {
      const request = input instanceof Request ? input : new Request(input);
      const path = new URL(request.url).pathname;
      requestPaths.push(path);
      const fault = getFault(path);
      if (fault?.kind === 'fail') throw new TypeError(`Injected failure for ${path}`);
      if (fault?.kind === 'delay') await waitUnlessAborted(fault.delayMs, request.signal);
      if (fault?.kind === 'refuse') {
        const { code, status, messages } = fault.refusal;
        return Response.json({ code, message: messages[language] }, { status });
      }
      const response = await api.fetch(request);
      if (fault?.kind === 'loseResponse') throw new TypeError(`Injected lost response for ${path}`);
      return response;
    }

    return {
      requestPaths,
      backend: createBackend({
        serverUrl: 'http://localhost',
        getLanguage: () => language,
        transport: { adapter: 'fetch', env: { fetch: handleFetch } },
      }),
      /** `selectFault` is asked once for each request. */
      setFaults(selectFault: typeof getFault) {
        getFault = selectFault;
      },
    };
  }

  return {
    ...options,
    ...connectClient(),
    connectClient,
    async purgeExpired() {
      for (const feature of features) await feature.purgeExpired?.();
    },
  };
}
