import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { MAX_FILE_BYTES } from '../../src/domain/common/fileLimits';
import {
  addEvidence,
  deleteEvidence,
  listEvidence,
} from '../../src/services/accreditation/evidence';
import { fileExamEvidence } from '../../src/services/accreditation/fileExamEvidence';
import { readEvidenceFile } from '../../src/services/accreditation/readEvidenceFile';
import { buildReportPdf } from '../../src/services/documents/report/buildReportPdf';
import { loadGradedExam } from '../../src/services/grading/loadGradedExam';
import { deleteLearningOutcome } from '../../src/services/outcomes/outcomes';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { COURSE_ID, EXAM_ID } from '../support/buildRecords';
import { createAssessedCourse } from '../support/createAssessedCourse';
import { createDocumentContext } from '../support/createDocumentContext';
import { buildPickedFile, nodeImageCodec } from '../support/nodeImageCodec';
import { extractPdfText } from '../support/renderPdf';

const context = createDocumentContext();

function buildPdf() {
  return buildReportPdf(context, { title: 'Rubric', blocks: [] });
}

describe('reading a picked file', () => {
  const readFile = (bytes: Uint8Array) =>
    readEvidenceFile(nodeImageCodec, buildPickedFile('rubric.pdf', bytes));

  test('a PDF is kept byte for byte', async () => {
    const bytes = await buildPdf();
    expect(await readFile(bytes)).toMatchObject({ mimeType: 'application/pdf', bytes });
  });

  test('the content decides the type, not the name', async () => {
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } });
    expect((await readFile(await picture.png().toBuffer())).mimeType).toBe('image/png');
  });

  test.each([
    ['<svg onload="alert(1)"/>', 'wrongType'],
    ['', 'wrongType'],
    ['%PDF-1.7 no objects %%EOF', 'unreadable'],
    ['\x89PNG no pixels', 'unreadable'],
  ])('%j is refused as %s', async (content, cause) => {
    await expect(readFile(Buffer.from(content, 'latin1'))).rejects.toMatchObject({
      messageKey: `accreditation.evidence.${cause}`,
    });
  });

  test('a truncated PDF is refused', async () => {
    await expect(readFile((await buildPdf()).subarray(0, -40))).rejects.toMatchObject({
      messageKey: 'accreditation.evidence.unreadable',
    });
  });

  test('an oversized file is refused and its temporary copy released', async () => {
    const file = {
      ...buildPickedFile('large.pdf', new Uint8Array()),
      byteLength: MAX_FILE_BYTES + 1,
      release: vi.fn(),
    };
    await expect(readEvidenceFile(nodeImageCodec, file)).rejects.toMatchObject({
      messageKey: 'common.errors.fileTooLarge',
    });
    expect(file.release).toHaveBeenCalledOnce();
  });
});

describe('stored evidence', () => {
  async function createCourseWithEvidence() {
    const course = await createAssessedCourse();
    await addEvidence(course.workspace, {
      courseId: COURSE_ID,
      title: 'Rubric',
      outcomeIds: ['LO1'],
      file: { name: 'rubric.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) },
    });
    const [evidence] = await listEvidence(course.workspace, COURSE_ID);
    return { ...course, evidence };
  }

  test('deleting evidence deletes its file', async () => {
    const { workspace, evidence } = await createCourseWithEvidence();
    await deleteEvidence(workspace, evidence);
    expect(await workspace.readFile(evidence.fileId)).toBeNull();
  });

  test('the files of a deleted outcome stay listed in the course', async () => {
    const { workspace, outcomes } = await createCourseWithEvidence();
    await deleteLearningOutcome(workspace, outcomes[0]);
    expect(await listEvidence(workspace, COURSE_ID)).toMatchObject([
      { title: 'Rubric', outcomeIds: [] },
    ]);
  });
});

describe('filing an exam', () => {
  async function fileExam(workspace: Workspace) {
    const gradedExam = (await loadGradedExam(workspace, EXAM_ID))!;
    await fileExamEvidence(context, { workspace, images: nodeImageCodec, gradedExam });
    return listEvidence(workspace, COURSE_ID);
  }

  test('adds the paper, the key and three sheets to the outcomes that it measures', async () => {
    const { workspace } = await createAssessedCourse();
    const parts = ['Question paper', 'Answer key', 'Best sheet', 'Middle sheet', 'Weakest sheet'];
    expect(await fileExam(workspace)).toMatchObject(
      parts.map(part => ({ title: `Midterm: ${part}`, outcomeIds: ['LO1', 'LO2'] })),
    );
  });

  test('names no student', async () => {
    const { workspace } = await createAssessedCourse();
    for (const { fileId } of await fileExam(workspace)) {
      const text = (await extractPdfText((await workspace.readFile(fileId))!.bytes)).join();
      expect(text).toContain('Midterm');
      expect(text).not.toMatch(/9000\d|Tolland|Okafor|Yıldız/);
    }
  });

  test('replaces its earlier filing', async () => {
    const { workspace } = await createAssessedCourse();
    await fileExam(workspace);
    expect(await fileExam(workspace)).toHaveLength(5);
    expect(await workspace.countRecords('file')).toBe(5);
  });
});
