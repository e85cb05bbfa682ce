import { liveEndpoints as endpoints } from '../../../src/contract/live';
import type { Feature, ServerContext } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { readJoinToken } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import { createQrToken } from './codeResolver';
import { createInstructorActions } from './instructorActions';
import { loadProjectorResults } from './loadProjectorResults';
import type { LiveStore } from './store';
import { createStudentActions } from './studentActions';

function createInstructorRoutes(actions: ReturnType<typeof createInstructorActions>): Route[] {
  return [
    createRoute(endpoints.startActivity, (input, { claims }) =>
      actions.startActivity(claims.subject, input),
    ),
    createRoute(endpoints.uploadPicture, async (input, { claims }) => {
      await actions.uploadPicture(claims.subject, input);
      return {};
    }),
    createRoute(endpoints.monitorActivity, ({ sessionId }, { claims }) =>
      actions.monitorActivity(claims.subject, sessionId),
    ),
    createRoute(endpoints.releaseNumber, async ({ sessionId, number }, { claims }) => {
      await actions.releaseNumber(claims.subject, sessionId, number);
      return {};
    }),
    createRoute(endpoints.hideWords, async ({ sessionId, hiddenWords }, { claims }) => {
      await actions.hideWords(claims.subject, sessionId, hiddenWords);
      return {};
    }),
    createRoute(endpoints.endActivity, ({ sessionId }, { claims }) =>
      actions.endActivity(claims.subject, sessionId),
    ),
  ];
}

function createStudentRoutes(actions: ReturnType<typeof createStudentActions>): Route[] {
  return [
    createRoute(endpoints.getStudentStatus, (_input, { claims }) =>
      actions.getStatus(readJoinToken(claims, 'live')),
    ),
    createRoute(endpoints.joinActivity, (identity, { claims }) =>
      actions.joinActivity(readJoinToken(claims, 'live'), identity),
    ),
    createRoute(endpoints.getPrompts, async (_input, { claims }) => ({
      prompts: await actions.listPrompts(readJoinToken(claims, 'live')),
    })),
    createRoute(endpoints.getPicture, async ({ fileId }, { claims }) => ({
      dataUri: await actions.getPicture(readJoinToken(claims, 'live'), fileId),
    })),
    createRoute(endpoints.submitResponse, ({ attemptId, answers }, { claims }) =>
      actions.submitResponse(readJoinToken(claims, 'live'), attemptId, answers),
    ),
  ];
}

export function assembleLiveFeature(
  context: ServerContext,
  classroom: Classroom,
  store: LiveStore,
): Feature {
  const instructorActions = createInstructorActions(context, classroom, store);
  return {
    routes: [
      ...createInstructorRoutes(instructorActions),
      ...createStudentRoutes(createStudentActions(context, classroom, store)),
      createRoute(endpoints.getProjectorView, async (_input, { claims }) => {
        const session = await classroom.authorizeProjector(claims, 'live');
        return {
          ...session,
          ...(await loadProjectorResults(store, session)),
          qrToken: createQrToken(context.tokenSigner, session.joinCode),
          noticeChannel: classroom.getNoticeChannel(session.id, 'staff'),
        };
      }),
    ],
    purgeExpired: instructorActions.endExpiredActivities,
  };
}
