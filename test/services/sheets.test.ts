import { describe, expect, it } from 'vitest';
import { fillDisc } from '../../dev/sheets/raster';
import { drawMarks } from '../../dev/sheets/renderFilledSheet';
import { createRange } from '../../src/domain/common/collections';
import { indexByStudentNumber } from '../../src/domain/course/roster';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { type PaperSize, PRINT_SETTINGS_ID } from '../../src/domain/settings/records';
import { interpretReading } from '../../src/domain/sheet/interpretReading';
import { warpImage } from '../../src/domain/sheet/warpImage';
import { addStudent } from '../../src/services/roster/roster';
import { exportSheetPdf, type SheetExportOptions } from '../../src/services/sheets/exportSheetPdf';
import { exportSheetLayout, loadSheetLayouts } from '../../src/services/sheets/sheetLayouts';
import {
  buildCourse,
  buildGeneratedExam,
  buildGeneration,
  buildItem,
  buildStudent,
  COURSE_ID,
} from '../support/buildRecords';
import { createDocumentContext } from '../support/createDocumentContext';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { extractPdfText, renderPdfPages } from '../support/renderPdf';
import { formatAnswers, readPage } from '../support/sheetImages';

const STUDENTS = ['0012345', '987654', '202412345678', 's203234'].map(number =>
  buildStudent(number, { name: `Çağrı Işık ${number}` }),
);
const NAMED_OPTIONS = { kind: 'named', spareCount: 2, hasSignatureList: true } as const;

async function setUpExam(questionCount: number, paperSize: PaperSize = 'a4') {
  const { workspace } = await createTestWorkspace();
  const items = createRange(questionCount).map(index =>
    buildItem(`item-${index}`, { optionCount: 5 }),
  );
  const generation = buildGeneration(items);
  generation.booklets.push({ ...generation.booklets[0], letter: 'B' });
  await workspace.runTransaction(transaction => {
    transaction.putRecord('course', buildCourse());
    transaction.putRecord('exam', buildGeneratedExam(generation));
    transaction.putRecord('examGeneration', generation);
    transaction.putRecord('printSettings', { id: PRINT_SETTINGS_ID, institution: '', paperSize });
    for (const student of STUDENTS) transaction.putRecord('student', student);
  });
  async function exportPdf(options: SheetExportOptions, context = createDocumentContext()) {
    const bytes = await exportSheetPdf(workspace, generation, context, options);
    const [layout] = await loadSheetLayouts(workspace);
    return { bytes, layout };
  }
  return { workspace, generation, exportPdf };
}

/** Shrinks the print to 90% about the page's centre, as "fit to page" does. */
function shrinkPrint(page: GreyImage): GreyImage {
  return warpImage(page, page, (x, y) => ({
    x: page.width / 2 + (x - page.width / 2) / 0.9,
    y: page.height / 2 + (y - page.height / 2) / 0.9,
    gain: 1,
  }));
}

describe('exportSheetPdf', () => {
  it.each(['a4', 'letter'] as const)(
    'prints a blank %s sheet that reads when scaled by 0.9',
    async paperSize => {
      const { bytes, layout } = await (
        await setUpExam(100, paperSize)
      ).exportPdf({ kind: 'blank' });
      const [page] = await renderPdfPages(bytes, { dpi: 130 });
      const answers = createRange(100).map(index => (index % 6 < 5 ? [index % 6] : []));
      const raster = { ...page, pixelsPerMm: page.width / layout.width };
      drawMarks(raster, layout.pages[0], {
        name: 'Ada',
        studentNumber: 's203234',
        booklet: 'A',
        answers,
      });
      expect(formatAnswers(readPage(shrinkPrint(page), layout))).toEqual(
        createRange(100).map(index => 'ABCDE'.charAt(index % 6)),
      );
    },
  );

  it('prints named sheets that identify their students and alternate booklets at 90% scale', async () => {
    const { bytes, layout } = await (await setUpExam(10)).exportPdf(NAMED_OPTIONS);
    const pages = await renderPdfPages(bytes, { pageNumbers: [1, 2, 3, 4, 5] });
    const roster = indexByStudentNumber(STUDENTS);
    expect(
      pages.map(page => interpretReading(readPage(shrinkPrint(page), layout), roster)),
    ).toMatchObject([
      ...STUDENTS.map(({ number }, index) => ({
        studentNumber: number,
        numberDoubt: null,
        isNumberPrinted: true,
        booklet: 'AB'[index % 2],
      })),
      { numberDoubt: 'blank', isNumberPrinted: false, booklet: null },
    ]);
  });

  it('prints a named sheet on which light pencil still counts as a mark', async () => {
    const { bytes, layout } = await (await setUpExam(3)).exportPdf(NAMED_OPTIONS);
    const [page] = await renderPdfPages(bytes, { pageNumbers: [1] });
    for (const { kind, bubbles } of layout.pages[0].groups) {
      if (kind === 'answer')
        fillDisc({ ...page, pixelsPerMm: page.width / layout.width }, bubbles[1], 1.8, 160);
    }
    expect(formatAnswers(readPage(page, layout))).toEqual(['B', 'B', 'B']);
  });

  it('prints a page set for each student and spare, then the signature list', async () => {
    const { bytes } = await (await setUpExam(200)).exportPdf(NAMED_OPTIONS);
    const namesByPage = (await extractPdfText(bytes)).map(text =>
      STUDENTS.filter(({ name }) => text.includes(name)),
    );
    expect(namesByPage).toEqual([
      ...STUDENTS.flatMap(student => [[student], [student]]),
      [],
      [],
      [],
      [],
      STUDENTS,
    ]);
  });

  it('prints the instructions in the language of the app', async () => {
    const { exportPdf } = await setUpExam(10);
    const { bytes } = await exportPdf({ kind: 'blank' }, createDocumentContext({ language: 'tr' }));
    expect((await extractPdfText(bytes))[0]).toContain('Kitapçık türünüzü işaretleyin.');
  });
});

describe('exportSheetLayout', () => {
  it('marks the generation as exported', async () => {
    const { workspace, generation } = await setUpExam(10);
    await exportSheetLayout(workspace, generation.id);
    expect(await workspace.getRecord('examGeneration', generation.id)).toMatchObject({
      exportedAt: workspace.clock.now(),
    });
  });

  it('does not write a stored layout again', async () => {
    const { workspace, generation } = await setUpExam(10);
    await exportSheetLayout(workspace, generation.id);
    const storedLayouts = await loadSheetLayouts(workspace);
    await exportSheetLayout(workspace, generation.id);
    expect(await loadSheetLayouts(workspace)).toEqual(storedLayouts);
  });

  it('keeps the earlier layout when the roster needs another grid', async () => {
    const { workspace, generation } = await setUpExam(10);
    const earlier = await exportSheetLayout(workspace, generation.id);
    await addStudent(workspace, COURSE_ID, { number: 'X-77', name: 'Late Arrival' });
    const later = await exportSheetLayout(workspace, generation.id);
    expect(later.layoutTag).not.toBe(earlier.layoutTag);
    expect(await workspace.getRecord('sheetLayout', earlier.id)).toMatchObject(earlier);
  });
});
