import type { AttendanceStore, StoredMark } from '../../../server/features/attendance/store';
import { memoize } from '../../../src/domain/common/memoize';
import type { MemorySessions } from './classroom';

interface DeviceRow {
  typingUntil?: number;
  mark?: StoredMark;
}

export function createMemoryAttendanceStore(sessionsById: MemorySessions): AttendanceStore {
  const getDevices = memoize<string, Map<string, DeviceRow>>(() => new Map());
  const isOpen = (sessionId: string) => sessionsById.get(sessionId)?.endedAt === null;
  const listMarks = (sessionId: string) =>
    [...getDevices(sessionId).values()].flatMap(device => device.mark ?? []);

  return {
    listSessionIdsOpenSince: async time =>
      [...sessionsById.values()]
        .filter(({ kind, endedAt }) => kind === 'attendance' && (endedAt ?? Infinity) > time)
        .map(session => session.id),

    async findDeviceState({ sessionId, deviceId }) {
      const session = sessionsById.get(sessionId);
      if (!session) return null;
      const device = getDevices(sessionId).get(deviceId);
      return {
        hasEnded: session.endedAt !== null,
        rosterSize: session.rosterSize,
        isKnown: device !== undefined,
        mark: device?.mark ?? null,
      };
    },

    async setTypingUntil({ sessionId, deviceId }, typingUntil) {
      const devices = getDevices(sessionId);
      devices.set(deviceId, { ...devices.get(deviceId), typingUntil });
    },

    async insertMark({ sessionId, deviceId }, mark) {
      const devices = getDevices(sessionId);
      const isNumberMarked = listMarks(sessionId).some(({ number }) => number === mark.number);
      if (!isOpen(sessionId) || isNumberMarked || devices.get(deviceId)?.mark) return false;
      devices.set(deviceId, { mark: { ...mark, refusedNumbers: [] } });
      return true;
    },

    async addRefusedNumber({ sessionId, deviceId }, number, maxCount) {
      const numbers = getDevices(sessionId).get(deviceId)?.mark?.refusedNumbers;
      if (numbers && numbers.length < maxCount && !numbers.includes(number)) numbers.push(number);
    },

    async deleteMark(sessionId, number) {
      if (!isOpen(sessionId)) return;
      const devices = getDevices(sessionId);
      for (const [deviceId, { mark }] of devices) {
        if (mark?.number === number) devices.delete(deviceId);
      }
    },

    listMarks: async sessionId =>
      listMarks(sessionId).sort((first, second) => first.markedAt - second.markedAt),

    countDevices: async (sessionId, now) => ({
      markCount: listMarks(sessionId).length,
      typingCount: [...getDevices(sessionId).values()].filter(
        ({ mark, typingUntil = 0 }) => !mark && typingUntil > now,
      ).length,
    }),

    async endSession(sessionId, now) {
      const session = sessionsById.get(sessionId);
      if (session) session.endedAt ??= now;
    },
  };
}
