import { LRUCache } from 'lru-cache';
import { classroomRefusals } from '../../../src/contract/classroom';
import { liveRefusals } from '../../../src/contract/live';
import type { Prompt, StudentStatus } from '../../../src/contract/liveSchemas';
import { commonRefusals } from '../../../src/contract/refusal';
import type { RosterEntry } from '../../../src/domain/course/roster';
import { normalizeStudentNumber } from '../../../src/domain/course/studentNumber';
import { sumPoints } from '../../../src/domain/exam/items';
import { areValidAnswers, scoreAnswers } from '../../../src/domain/live/answerRules';
import type { Answer } from '../../../src/domain/live/records';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { JoinedDevice } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import { tryCountDevice } from '../classroom/tryCountDevice';
import { areScoresVisible } from './scoreVisibility';
import type { LiveStore, Participant, StudentState } from './store';

const MAX_CACHED_ACTIVITIES = 20;

export function createStudentActions(
  { clock, rateLimiter }: ServerContext,
  classroom: Classroom,
  store: LiveStore,
) {
  // Prompts are large, every student reads them, and they never change under one digest.
  const promptCache = new LRUCache<string, Prompt[]>({ max: MAX_CACHED_ACTIVITIES });

  async function loadPrompts({ sessionId }: JoinedDevice, { digest }: StudentState) {
    const cacheKey = `${sessionId}:${digest}`;
    const prompts = promptCache.get(cacheKey) ?? (await store.listPrompts(sessionId));
    promptCache.set(cacheKey, prompts);
    return prompts;
  }

  function toStatus({ sessionId }: JoinedDevice, state: StudentState): StudentStatus {
    const { kind, hasEnded, participant, responseCount, averagePoints } = state;
    const submission = participant?.submission;
    const isScored = submission && areScoresVisible(state, hasEnded);
    return {
      kind,
      hasEnded,
      identity: participant,
      hasSubmitted: Boolean(submission),
      score: isScored ? { points: submission.points, maxPoints: sumPoints(state.rules) } : null,
      standing:
        isScored && participant.rank !== null && averagePoints !== null
          ? { rank: participant.rank, responseCount, averagePoints }
          : null,
      noticeChannel: classroom.getNoticeChannel(sessionId, 'students'),
    };
  }

  async function loadState(device: JoinedDevice): Promise<StudentState> {
    const state = await store.findStudentState(device);
    if (!state) throw new RefusalError(classroomRefusals.sessionClosed);
    return state;
  }

  async function loadJoinedState(device: JoinedDevice) {
    const { participant, ...state } = await loadState(device);
    if (!participant) throw new RefusalError(liveRefusals.notJoined);
    return { ...state, participant };
  }

  async function consumeJoinLimit(sessionId: string): Promise<void> {
    if (!(await tryCountDevice(rateLimiter, sessionId))) {
      throw new RefusalError(liveRefusals.activityFull);
    }
  }

  async function joinActivity(device: JoinedDevice, { number, name }: RosterEntry) {
    const state = await loadState(device);
    if (state.hasEnded) throw new RefusalError(classroomRefusals.sessionClosed);
    if (state.participant?.submission) throw new RefusalError(liveRefusals.deviceUsed);
    await classroom.assertOnRoster(device, state.rosterSize, number);
    if (!state.participant) await consumeJoinLimit(device.sessionId);

    const identity = { number: normalizeStudentNumber(number), name };
    if (!(await store.saveParticipant(device, identity))) {
      throw new RefusalError(liveRefusals.numberUsed);
    }
    classroom.notifyAudiences(device.sessionId, 'staff');
    const prompts = await loadPrompts(device, state);
    return { ...toStatus(device, state), identity, prompts };
  }

  /** Returns true for a retry of the stored attempt, and refuses a second attempt. */
  function isRetry({ submission }: Participant, attemptId: string): boolean {
    if (submission && submission.attemptId !== attemptId) {
      throw new RefusalError(liveRefusals.deviceUsed);
    }
    return submission !== null;
  }

  async function submitResponse(device: JoinedDevice, attemptId: string, answers: Answer[]) {
    const state = await loadJoinedState(device);
    if (isRetry(state.participant, attemptId)) return toStatus(device, state);
    if (!areValidAnswers(state.rules, answers)) throw new RefusalError(commonRefusals.invalidInput);

    const points = scoreAnswers(state.rules, answers);
    const submission = { attemptId, answers, points, submittedAt: clock.now() };
    if (await store.saveSubmission(device, submission)) {
      classroom.notifyAudiences(device.sessionId, 'staff');
      return toStatus(device, { ...state, participant: { ...state.participant, submission } });
    }
    // A concurrent copy of this attempt may have been stored since the state was read.
    const currentState = await loadJoinedState(device);
    if (isRetry(currentState.participant, attemptId)) return toStatus(device, currentState);
    throw new RefusalError(
      currentState.hasEnded ? classroomRefusals.sessionClosed : liveRefusals.numberUsed,
    );
  }

  async function getStatus(device: JoinedDevice): Promise<StudentStatus> {
    return toStatus(device, await loadState(device));
  }

  async function listPrompts(device: JoinedDevice) {
    return loadPrompts(device, await loadJoinedState(device));
  }

  async function getPicture(device: JoinedDevice, fileId: string): Promise<string> {
    await loadJoinedState(device);
    const dataUri = await store.findPicture(device.sessionId, fileId);
    if (dataUri === null) throw new RefusalError(commonRefusals.notFound);
    return dataUri;
  }

  return { getStatus, joinActivity, listPrompts, getPicture, submitResponse };
}
