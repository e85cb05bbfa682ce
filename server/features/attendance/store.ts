import type { MarkReceipt } from '../../../src/contract/attendance';
import type { JoinedDevice } from '../classroom/admitStudent';

export interface NewMark extends MarkReceipt {
  attemptId: string;
}

export interface StoredMark extends NewMark {
  refusedNumbers: string[];
}

export interface DeviceState {
  hasEnded: boolean;
  rosterSize: number;
  /** True once the device has opened the form or marked. */
  isKnown: boolean;
  mark: StoredMark | null;
}

export interface AttendanceStore {
  /** Lists attendance sessions that are open, or that ended after `time`. */
  listSessionIdsOpenSince(time: number): Promise<string[]>;
  /** Resolves null when the session does not exist. */
  findDeviceState(device: JoinedDevice): Promise<DeviceState | null>;
  setTypingUntil(device: JoinedDevice, time: number): Promise<void>;
  /** Atomic. Resolves false when the session has ended, or the device or number has a mark. */
  insertMark(device: JoinedDevice, mark: NewMark): Promise<boolean>;
  /** Does nothing when the device's list has `number`, or has `maxCount` entries. */
  addRefusedNumber(device: JoinedDevice, number: string, maxCount: number): Promise<void>;
  /** Does nothing once the session has ended. */
  deleteMark(sessionId: string, number: string): Promise<void>;
  /** Oldest first. */
  listMarks(sessionId: string): Promise<StoredMark[]>;
  countDevices(sessionId: string, now: number): Promise<{ markCount: number; typingCount: number }>;
  /** Waits for marks in flight, and keeps the time of an earlier end. */
  endSession(sessionId: string, now: number): Promise<void>;
}
