import type { Unstamped } from '../../../src/domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../../src/domain/workspace/recordKinds';
import type { Workspace } from '../../../src/services/workspace/createWorkspace';
import {
  buildCourse,
  buildGeneratedExam,
  buildGeneration,
  buildItem,
  buildQuestion,
  buildStudent,
  COURSE_ID,
  EXAM_ID,
} from '../buildRecords';
import { createDirectServer } from './createDirectServer';
import { createLinkedDevice, syncAll } from './createSyncDevice';

export const EXAM_SCOPE = { courseId: COURSE_ID, examId: EXAM_ID };
export const STUDENT = buildStudent('20270042', { name: 'Çağla Ravensworth' });
export const PICTURE = { name: 'sheet.jpg', mimeType: 'image/jpeg', bytes: Uint8Array.of(1, 2, 3) };

type Device = { workspace: Workspace };

export function putRecord<Kind extends RecordKind>(
  { workspace }: Device,
  kind: Kind,
  record: Unstamped<RecordsByKind[Kind]>,
): Promise<void> {
  return workspace.runTransaction(transaction => transaction.putRecord(kind, record));
}

export function putPicture({ workspace }: Device, id: string, bytes: Uint8Array = PICTURE.bytes) {
  return workspace.runTransaction(transaction =>
    transaction.putFile({ ...PICTURE, ...EXAM_SCOPE, id, bytes }),
  );
}

export function putQuestions({ workspace }: Device, questionCount: number): Promise<void> {
  return workspace.runTransaction(transaction => {
    for (let index = 0; index < questionCount; index++) {
      transaction.putRecord('question', buildQuestion(`bulk-${index}`));
    }
  });
}

export const editStem = (device: Device, stem: string) =>
  putRecord(device, 'question', buildQuestion('q1', { stem }));

export const readStem = async ({ workspace }: Device) =>
  (await workspace.getRecord('question', 'q1'))?.stem;

/** Writes a course with STUDENT, question "q1", a generated exam and the file "picture". */
export async function fillWorkspace(device: Device): Promise<void> {
  const generation = buildGeneration([buildItem('q1')]);
  await putRecord(device, 'course', buildCourse());
  await putRecord(device, 'student', STUDENT);
  await editStem(device, 'Original');
  await putRecord(device, 'exam', buildGeneratedExam(generation));
  await putRecord(device, 'examGeneration', generation);
  await putPicture(device, 'picture');
}

/** Returns two devices that both hold the records of `fillWorkspace`. */
export async function createSyncedPair(server = createDirectServer()) {
  const phone = await createLinkedDevice(server);
  const laptop = await createLinkedDevice(server);
  await fillWorkspace(phone);
  await syncAll([phone, laptop]);
  return { server, phone, laptop };
}
