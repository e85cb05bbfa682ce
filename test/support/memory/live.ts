import {
  listResponses,
  type LiveStore,
  type Participant,
  type StoredActivity,
} from '../../../server/features/live/store';
import type { Prompt } from '../../../src/contract/liveSchemas';
import { sortByText } from '../../../src/domain/common/text';
import { computeStandings } from '../../../src/domain/live/standings';
import type { MemorySessions } from './classroom';

interface MemoryActivity extends StoredActivity {
  prompts: Prompt[];
  pictures: Map<string, string>;
  participants: Map<string, Participant>;
  responseCount: number;
  averagePoints: number | null;
}

export function createMemoryLiveStore(sessionsById: MemorySessions): LiveStore {
  // Keyed by the session object, so that an activity disappears with its session.
  const activities = new WeakMap<object, MemoryActivity>();
  const findActivity = (sessionId: string) => activities.get(sessionsById.get(sessionId) ?? {});
  const getParticipants = (sessionId: string) =>
    findActivity(sessionId)?.participants ?? new Map<string, Participant>();
  const isOpen = (sessionId: string) => sessionsById.get(sessionId)?.endedAt === null;
  const hasSubmitted = (sessionId: string, deviceId: string, number: string) =>
    [...getParticipants(sessionId).values()].some(
      other => other.submission && (other.deviceId === deviceId || other.number === number),
    );

  return {
    async insertActivity(sessionId, activity) {
      const session = sessionsById.get(sessionId);
      if (!session || activities.has(session)) return;
      activities.set(session, {
        ...activity,
        hiddenWords: [],
        pictures: new Map(),
        participants: new Map(),
        responseCount: 0,
        averagePoints: null,
      });
    },
    findActivity: async sessionId => findActivity(sessionId) ?? null,
    listPrompts: async sessionId => findActivity(sessionId)?.prompts ?? [],
    savePicture: async (sessionId, fileId, dataUri) =>
      void findActivity(sessionId)?.pictures.set(fileId, dataUri),
    findPicture: async (sessionId, fileId) => findActivity(sessionId)?.pictures.get(fileId) ?? null,
    saveHiddenWords: async (sessionId, hiddenWords) =>
      void Object.assign(findActivity(sessionId) ?? {}, { hiddenWords }),
    async endActivity(sessionId, now) {
      if (!isOpen(sessionId)) return;
      const participants = getParticipants(sessionId);
      const responses = listResponses([...participants.values()]);
      const { rankedEntries, averagePoints } = computeStandings(responses);
      for (const { deviceId, rank } of rankedEntries) {
        Object.assign(participants.get(deviceId) ?? {}, { rank });
      }
      Object.assign(findActivity(sessionId) ?? {}, {
        averagePoints,
        responseCount: responses.length,
      });
      Object.assign(sessionsById.get(sessionId) ?? {}, { endedAt: now });
    },
    async findStudentState({ sessionId, deviceId }) {
      const [session, activity] = [sessionsById.get(sessionId), findActivity(sessionId)];
      if (!session || !activity) return null;
      const participant = activity.participants.get(deviceId) ?? null;
      return {
        ...activity,
        participant,
        hasEnded: !isOpen(sessionId),
        rosterSize: session.rosterSize,
      };
    },
    listParticipants: async sessionId =>
      sortByText([...getParticipants(sessionId).values()], participant => participant.number),
    async saveParticipant({ sessionId, deviceId }, identity) {
      if (hasSubmitted(sessionId, deviceId, identity.number)) return false;
      const participants = getParticipants(sessionId);
      participants.set(deviceId, { ...identity, deviceId, submission: null, rank: null });
      return true;
    },
    async saveSubmission({ sessionId, deviceId }, submission) {
      if (!isOpen(sessionId)) return false;
      const participant = getParticipants(sessionId).get(deviceId);
      if (!participant || hasSubmitted(sessionId, deviceId, participant.number)) return false;
      getParticipants(sessionId).set(deviceId, { ...participant, submission });
      return true;
    },
    async deleteParticipants(sessionId, number) {
      if (!isOpen(sessionId)) return;
      const participants = getParticipants(sessionId);
      for (const participant of participants.values()) {
        if (participant.number === number) participants.delete(participant.deviceId);
      }
    },
  };
}
