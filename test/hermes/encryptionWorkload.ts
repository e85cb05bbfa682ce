import { randomBytes, webcrypto } from 'node:crypto';
import type { BenchCase } from '../../bench/harness/types';
import { createSubtleCipher } from '../../src/platform/createSubtleCipher';
import { createBlobCodec } from '../../src/services/sync/blobCodec';
import { buildStudent, COURSE_ID } from '../support/buildRecords';

/** The cipher is handed in from a module, as on a phone, and not taken from a global. */
export const encryptionWorkload: BenchCase = {
  name: 'Encrypt and decrypt a record',
  async prepareRun() {
    const cipher = createSubtleCipher(webcrypto.subtle, randomBytes);
    const codec = await createBlobCodec(cipher, {
      workspaceId: 'workspace',
      syncKeyHex: randomBytes(32).toString('hex'),
    });
    const student = buildStudent('1001', { name: 'Işıl Şahin' });
    const record = {
      kind: 'student',
      id: student.id,
      courseId: COURSE_ID,
      examId: null,
      updatedAt: 1,
      version: '{"replica":1}',
      state: 'live',
      body: JSON.stringify(student),
    } as const;
    return { size: '1 record', run: () => codec.encryptRecord(record).then(codec.decryptRecord) };
  },
};
