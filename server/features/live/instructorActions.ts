import { createHash } from 'node:crypto';
import { classroomRefusals, type OpenSessionInput } from '../../../src/contract/classroom';
import { listPromptPictureIds, liveRefusals } from '../../../src/contract/live';
import type { ActivityMonitor, PublishedActivity } from '../../../src/contract/liveSchemas';
import { commonRefusals } from '../../../src/contract/refusal';
import { DAY_MS, HOUR_MS } from '../../../src/domain/common/time';
import { normalizeStudentNumber } from '../../../src/domain/course/studentNumber';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { Classroom } from '../classroom/createClassroom';
import { createQrToken } from './codeResolver';
import { areScoresVisible } from './scoreVisibility';
import type { LiveStore } from './store';

const MAX_RUNNING_TIME_MS = DAY_MS;
const UPLOAD_LIMIT_PER_ACCOUNT = { maxCount: 500, windowMs: HOUR_MS };

export function createInstructorActions(
  { clock, rateLimiter, tokenSigner }: ServerContext,
  classroom: Classroom,
  store: LiveStore,
) {
  const getOwnedSession = (accountId: string, sessionId: string) =>
    classroom.getOwnedSession(accountId, sessionId, 'live');

  async function monitorActivity(accountId: string, sessionId: string): Promise<ActivityMonitor> {
    // The session is read first: once it has ended, the participants read after it are final.
    const session = await getOwnedSession(accountId, sessionId);
    const activity = await store.findActivity(sessionId);
    if (!activity) throw new RefusalError(commonRefusals.notFound);
    const hasEnded = session.endedAt !== null;
    const showsScores = areScoresVisible(activity, hasEnded);
    const showsAnswers = hasEnded || activity.kind !== 'quiz';
    const participants = await store.listParticipants(sessionId);
    return {
      ...session,
      qrToken: createQrToken(tokenSigner, session.joinCode),
      noticeChannel: classroom.getNoticeChannel(sessionId, 'staff'),
      participants: participants.map(({ number, name, submission }) => ({
        number,
        name,
        submittedAt: submission?.submittedAt ?? null,
        points: submission && showsScores ? submission.points : null,
        answers: submission && showsAnswers ? submission.answers : null,
      })),
    };
  }

  async function startActivity(
    accountId: string,
    { activity, ...sessionInput }: OpenSessionInput & { activity: PublishedActivity },
  ): Promise<ActivityMonitor> {
    const { id: sessionId } = await classroom.openSession(accountId, 'live', sessionInput);
    const { items, ...settings } = activity;
    const digest = createHash('sha256').update(JSON.stringify(activity)).digest('base64url');
    await store.insertActivity(sessionId, {
      ...settings,
      digest,
      rules: items.map(item => item.rule),
      prompts: items.map(item => item.prompt),
    });
    const stored = await store.findActivity(sessionId);
    if (stored?.digest !== digest) throw new RefusalError(liveRefusals.activityLocked);
    return monitorActivity(accountId, sessionId);
  }

  async function uploadPicture(
    accountId: string,
    { sessionId, fileId, dataUri }: { sessionId: string; fileId: string; dataUri: string },
  ): Promise<void> {
    await getOwnedSession(accountId, sessionId);
    if (!listPromptPictureIds(await store.listPrompts(sessionId)).includes(fileId)) {
      throw new RefusalError(commonRefusals.notFound);
    }
    if (!(await rateLimiter.tryConsume(`live-picture:${accountId}`, UPLOAD_LIMIT_PER_ACCOUNT))) {
      throw new RefusalError(commonRefusals.rateLimited);
    }
    await store.savePicture(sessionId, fileId, dataUri);
  }

  async function releaseNumber(accountId: string, sessionId: string, number: string) {
    const { endedAt } = await getOwnedSession(accountId, sessionId);
    if (endedAt !== null) throw new RefusalError(classroomRefusals.sessionClosed);
    await store.deleteParticipants(sessionId, normalizeStudentNumber(number));
    classroom.notifyAudiences(sessionId, 'staff', 'students');
  }

  async function hideWords(accountId: string, sessionId: string, hiddenWords: string[]) {
    await getOwnedSession(accountId, sessionId);
    await store.saveHiddenWords(sessionId, hiddenWords);
    classroom.notifyAudiences(sessionId, 'staff');
  }

  async function closeActivity(sessionId: string): Promise<void> {
    await store.endActivity(sessionId, clock.now());
    classroom.notifyAudiences(sessionId, 'students', 'staff');
  }

  async function endActivity(accountId: string, sessionId: string): Promise<ActivityMonitor> {
    await getOwnedSession(accountId, sessionId);
    await closeActivity(sessionId);
    return monitorActivity(accountId, sessionId);
  }

  async function endExpiredActivities(): Promise<void> {
    for (const { id, startedAt } of await classroom.store.listOpenSessions('live')) {
      if (clock.now() - startedAt >= MAX_RUNNING_TIME_MS) await closeActivity(id);
    }
  }

  return {
    startActivity,
    uploadPicture,
    monitorActivity,
    releaseNumber,
    hideWords,
    endActivity,
    endExpiredActivities,
  };
}
