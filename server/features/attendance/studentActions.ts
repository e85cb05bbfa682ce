import { attendanceRefusals, type MarkReceipt } from '../../../src/contract/attendance';
import { classroomRefusals } from '../../../src/contract/classroom';
import { commonRefusals } from '../../../src/contract/refusal';
import { normalizeStudentNumber } from '../../../src/domain/course/studentNumber';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { JoinedDevice } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import { tryCountDevice } from '../classroom/tryCountDevice';
import type { AttendanceStore, DeviceState, NewMark } from './store';

const MAX_REFUSED_NUMBERS_PER_DEVICE = 5;

type Attempt = Omit<NewMark, 'markedAt'>;

export function createStudentActions(
  { clock, rateLimiter }: ServerContext,
  classroom: Classroom,
  store: AttendanceStore,
) {
  async function loadState(device: JoinedDevice): Promise<DeviceState> {
    const state = await store.findDeviceState(device);
    if (!state) throw new RefusalError(classroomRefusals.sessionClosed);
    return state;
  }

  async function countNewDevice({ sessionId }: JoinedDevice, { isKnown }: DeviceState) {
    if (!isKnown && !(await tryCountDevice(rateLimiter, sessionId))) {
      throw new RefusalError(commonRefusals.rateLimited);
    }
  }

  async function openForm(device: JoinedDevice, tokenExpiresAt: number): Promise<void> {
    const state = await loadState(device);
    if (state.hasEnded) throw new RefusalError(classroomRefusals.sessionClosed);
    if (state.mark) throw new RefusalError(attendanceRefusals.deviceMarked);
    await countNewDevice(device, state);
    await store.setTypingUntil(device, tokenExpiresAt);
    classroom.notifyAudiences(device.sessionId, 'staff');
  }

  /** Returns the first receipt for a retry, and null when the device may mark. Else refuses. */
  async function checkAttempt(device: JoinedDevice, state: DeviceState, attempt: Attempt) {
    const { mark, hasEnded } = state;
    if (mark?.attemptId === attempt.attemptId) return mark;
    if (hasEnded) throw new RefusalError(classroomRefusals.sessionClosed);
    if (!mark) return null;
    if (mark.number !== attempt.number) {
      await store.addRefusedNumber(device, attempt.number, MAX_REFUSED_NUMBERS_PER_DEVICE);
      classroom.notifyAudiences(device.sessionId, 'staff');
    }
    throw new RefusalError(attendanceRefusals.deviceMarked);
  }

  async function submitMark(device: JoinedDevice, input: Attempt): Promise<MarkReceipt> {
    const attempt = { ...input, number: normalizeStudentNumber(input.number) };
    const state = await loadState(device);
    const earlierReceipt = await checkAttempt(device, state, attempt);
    if (earlierReceipt) return earlierReceipt;
    await classroom.assertOnRoster(device, state.rosterSize, attempt.number);
    await countNewDevice(device, state);

    const mark = { ...attempt, markedAt: clock.now() };
    if (await store.insertMark(device, mark)) {
      classroom.notifyAudiences(device.sessionId, 'staff');
      return mark;
    }
    // The session may have ended, or this device may have marked, since the state was read.
    const concurrentReceipt = await checkAttempt(device, await loadState(device), attempt);
    if (concurrentReceipt) return concurrentReceipt;
    throw new RefusalError(attendanceRefusals.numberMarked);
  }

  return { openForm, submitMark };
}
