import { classroomEndpoints as endpoints } from '../../../src/contract/classroom';
import { DAY_MS } from '../../../src/domain/common/time';
import type { Feature, ServerContext } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { type CodeResolver, createStudentAdmitter } from './admitStudent';
import type { Classroom } from './createClassroom';
import { createProjectorActions } from './projectorActions';

const RETENTION_AFTER_COPY_MS = 7 * DAY_MS;

function createSessionRoutes({ clock }: ServerContext, classroom: Classroom): Route[] {
  const { store } = classroom;
  async function deleteSession(sessionId: string): Promise<void> {
    await store.deleteSession(sessionId);
    classroom.notifyAudiences(sessionId, 'staff', 'students');
  }
  return [
    createRoute(endpoints.listSessions, async (_input, { claims }) => ({
      sessions: await store.listSessions(claims.subject),
    })),
    createRoute(endpoints.replaceRoster, async ({ sessionId, rosterHashes }, { claims }) => {
      await classroom.replaceRoster(claims.subject, sessionId, rosterHashes);
      return {};
    }),
    createRoute(endpoints.confirmCopy, async ({ sessionId }, { claims }) => {
      await classroom.getOwnedSession(claims.subject, sessionId);
      await store.confirmCopy(sessionId, clock.now());
      return {};
    }),
    createRoute(endpoints.deleteSession, async ({ sessionId }, { claims }) => {
      await classroom.getOwnedSession(claims.subject, sessionId);
      await deleteSession(sessionId);
      return {};
    }),
    createRoute(endpoints.deleteAllSessions, async (_input, { claims }) => {
      for (const { id } of await store.listSessions(claims.subject)) await deleteSession(id);
      return {};
    }),
  ];
}

function createProjectorRoutes(context: ServerContext, classroom: Classroom): Route[] {
  const actions = createProjectorActions(context, classroom);
  return [
    createRoute(endpoints.admitProjector, ({ code, deviceId }, { ipAddress }) =>
      actions.admitProjector(code, { deviceId, ipAddress }),
    ),
    createRoute(endpoints.getProjectorStatus, ({ sessionId }, { claims }) =>
      actions.getStatus(claims.subject, sessionId),
    ),
    createRoute(endpoints.createProjectorLink, async ({ sessionId }, { claims }) => ({
      code: await actions.createLink(claims.subject, sessionId),
    })),
    createRoute(endpoints.revokeProjectorLinks, async ({ sessionId }, { claims }) => {
      await actions.revokeLinks(claims.subject, sessionId);
      return {};
    }),
  ];
}

/** The feature without its sockets, over any store. */
export function assembleClassroomFeature(
  context: ServerContext,
  classroom: Classroom,
  codeResolvers: CodeResolver[],
): Feature {
  const { clock } = context;
  const admitStudent = createStudentAdmitter(context, codeResolvers);
  return {
    routes: [
      createRoute(endpoints.admitStudent, ({ code, deviceId }, { ipAddress }) =>
        admitStudent(code, { deviceId, ipAddress }),
      ),
      ...createSessionRoutes(context, classroom),
      ...createProjectorRoutes(context, classroom),
    ],
    purgeExpired: () =>
      classroom.store.deleteSessionsConfirmedBefore(clock.now() - RETENTION_AFTER_COPY_MS),
  };
}
