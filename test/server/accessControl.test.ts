import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { classroomEndpoints } from '../../src/contract/classroom';
import type { Endpoint } from '../../src/contract/endpoint';
import { joinTestStudent, startTestActivity } from '../support/liveActivity';
import { issueCredentials, signInInstructor } from '../support/signInInstructor';
import { startTestServer, type TestServer } from '../support/startTestServer';

const contractModules = import.meta.glob('../../src/contract/*.ts', { eager: true });
const endpoints: Endpoint[] = Object.values(contractModules)
  .flatMap(moduleExports => Object.entries(moduleExports))
  .filter(([exportName]) => exportName.endsWith('Endpoints'))
  .flatMap(([, endpointsByName]) => Object.values(endpointsByName));
const protectedEndpoints = endpoints.filter(({ access }) => access !== 'public');
const ownedEndpoints = endpoints.filter(({ path }) => path.includes(':sessionId'));

const formatEndpoint = ({ method, path }: Endpoint) => `${method} ${path}`;

let server: TestServer;
let activity: Awaited<ReturnType<typeof startTestActivity>>;
/** The instructor's token is of an account that does not own `activity`. */
let tokensByRole: Record<string, string>;

beforeAll(async () => {
  server = await startTestServer();
  activity = await startTestActivity(await signInInstructor(server));
  const { code } = await activity.session.callEndpoint(classroomEndpoints.createProjectorLink, {
    sessionId: activity.sessionId,
  });
  const projector = await server.backend.callEndpoint(classroomEndpoints.admitProjector, {
    code,
    deviceId: randomUUID(),
  });
  tokensByRole = {
    instructor: (await issueCredentials(server)).accessToken,
    student: (await joinTestStudent(server.backend, activity.joinCode, '1001')).token,
    projector: projector.token,
  };
});
afterAll(() => server.stop());

/** Lists the endpoints whose answer to a call with `token` is not one of `expectedStatuses`. */
async function listUnexpectedAnswers(
  targets: Endpoint[],
  token: string | undefined,
  expectedStatuses: number[],
) {
  // Holds the fields of every owned endpoint, so that none is refused for its input.
  const input = {
    ...activity.startInput,
    fileId: 'picture',
    dataUri: 'data:image/png;base64,',
    number: '1001',
    hiddenWords: [],
  };
  const unexpectedAnswers: string[] = [];
  for (const endpoint of targets) {
    const fields =
      endpoint.method === 'GET' ? { sessionId: input.sessionId, fileId: input.fileId } : input;
    const status = await server.backend.callEndpoint(endpoint, fields, token).then(
      () => 200,
      error => error.status,
    );
    if (!expectedStatuses.includes(status))
      unexpectedAnswers.push(`${formatEndpoint(endpoint)}: ${status}`);
  }
  return unexpectedAnswers;
}

test('the server serves exactly the endpoints of the contract', () => {
  const served = server.app.features.flatMap(({ routes }) =>
    routes.map(({ endpoint }) => endpoint),
  );
  expect(served.map(formatEndpoint).sort()).toEqual(endpoints.map(formatEndpoint).sort());
});

test('every protected endpoint refuses a call without a token', async () => {
  expect(await listUnexpectedAnswers(protectedEndpoints, undefined, [401])).toEqual([]);
});

test.each(['student', 'projector', 'instructor'])(
  'a token of role %s reaches no endpoint of another role',
  async role => {
    const targets = protectedEndpoints.filter(({ access }) => access !== role);
    expect(await listUnexpectedAnswers(targets, tokensByRole[role], [403])).toEqual([]);
  },
);

test("no endpoint lets an instructor reach another instructor's session", async () => {
  expect(await listUnexpectedAnswers(ownedEndpoints, tokensByRole.instructor, [403, 404])).toEqual(
    [],
  );
});
