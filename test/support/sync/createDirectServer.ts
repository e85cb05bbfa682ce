import type { ServerContext } from '../../../server/context';
import { createSyncRoutes } from '../../../server/features/sync/routes';
import { type Caller, RefusalError } from '../../../server/http/route';
import type { Endpoint } from '../../../src/contract/endpoint';
import { ConnectionError, RefusedCallError } from '../../../src/contract/errors';
import { FREE_PLAN } from '../../../src/domain/plan/plan';
import type { Session } from '../../../src/services/backend/createSession';
import type { Fault } from '../createMemoryBackend';
import { createMemorySyncStore } from '../memory/sync';

const ACCOUNT = { id: 'account-1', address: 'instructor@example.edu', plan: FREE_PLAN };
const CALLER: Caller = {
  claims: { role: 'instructor', subject: ACCOUNT.id, expiresAt: Infinity },
  language: 'en',
  ipAddress: '',
};

export type DirectServer = ReturnType<typeof createDirectServer>;

/** The server's sync routes and schemas for one account, without the cost of HTTP for each call. */
export function createDirectServer(options: Pick<ServerContext, 'syncQuotaBytes'> = {}) {
  const routes = createSyncRoutes(options, createMemorySyncStore(new Map([[ACCOUNT.id, ACCOUNT]])));
  const calls: { endpoint: Endpoint; input: object }[] = [];
  let getFault: (endpoint: Endpoint, input: object) => Fault | null = () => null;

  const callEndpoint: Session['callEndpoint'] = async (endpoint, input) => {
    const route = routes.find(candidate => candidate.endpoint === endpoint);
    if (!route) throw new Error(`${endpoint.path} is not a sync endpoint`);
    const fault = getFault(endpoint, input);
    if (fault?.kind === 'fail') throw new ConnectionError('Injected failure');
    calls.push({ endpoint, input });

    const output = await route.handle(endpoint.input.parse(input), CALLER).catch(error => {
      if (!(error instanceof RefusalError)) throw error;
      const { code, status, messages } = error.refusal;
      throw new RefusedCallError(code, status, messages.en);
    });
    if (fault?.kind === 'loseResponse') throw new ConnectionError('Injected lost response');
    return endpoint.output.parse(output) as never;
  };

  return {
    callEndpoint,
    /** Returns the inputs that `endpoint` has received since the last call of this function. */
    takeInputs: (endpoint: Endpoint) =>
      calls.splice(0).flatMap(call => (call.endpoint === endpoint ? call.input : [])),
    setFaults(selectFault: typeof getFault) {
      getFault = selectFault;
    },
  };
}
