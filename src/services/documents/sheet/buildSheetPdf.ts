import type { RosterEntry } from '../../../domain/course/roster';
import type { DocumentContext } from '../documentContext';
import { createPdfDocument } from '../pdf/createPdfDocument';
import type { PdfForm } from '../pdf/types';
import { addSignatureList } from './addSignatureList';
import { drawInstructions } from './drawInstructions';
import { drawSheetCode, drawSheetPage } from './drawSheetPage';
import { type AssignedStudent, createUnitDisc, drawStudentIdentity } from './drawStudentIdentity';
import { addMillimetrePage, type SheetDocument, type SheetSource } from './sheetDocument';

interface SheetSelection {
  /** Each gets a named page set, with booklets alternating in this order. */
  students: readonly RosterEntry[];
  blankCount: number;
  hasSignatureList: boolean;
}

export const ONE_BLANK_SHEET: SheetSelection = {
  students: [],
  blankCount: 1,
  hasSignatureList: false,
};

/** For each page, the parts that differ between named and blank sheets. */
function createVariantForms(sheet: SheetDocument, isNamed: boolean): PdfForm[] {
  return sheet.layout.pages.map((_, pageIndex) =>
    sheet.pdf.createForm(sheet.layout, canvas => {
      drawSheetCode(canvas, sheet, pageIndex, isNamed);
      drawInstructions(canvas, sheet, isNamed);
    }),
  );
}

/** Builds the named sheets, then the blank ones, then the signature list. */
export async function buildSheetPdf(
  context: DocumentContext,
  source: SheetSource,
  { students, blankCount, hasSignatureList }: SheetSelection,
): Promise<Uint8Array> {
  const { course, exam, layout } = source;
  const { bookletLetters, pages, paperSize } = layout;
  const pdf = await createPdfDocument(context, { title: `${course.code} ${exam.name}`, paperSize });
  const sheet = { ...source, context, pdf };
  const pageForms = pages.map((_, pageIndex) =>
    pdf.createForm(layout, canvas => drawSheetPage(canvas, sheet, pageIndex)),
  );
  const namedForms = createVariantForms(sheet, true);
  const blankForms = createVariantForms(sheet, false);
  const unitDisc = createUnitDisc(pdf);

  const assignedStudents = students.map((student, index) => ({
    ...student,
    booklet: bookletLetters[index % bookletLetters.length],
  }));
  // The pre-marked bubble hides its letter, so the booklet is also named in words.
  const getBookletCaption = ({ booklet }: AssignedStudent) =>
    bookletLetters.length > 1 ? context.t('sheet.assignedBooklet', { booklet }) : null;
  const sheetCount = students.length + blankCount;
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    const student = assignedStudents.at(sheetIndex);
    pages.forEach((page, pageIndex) =>
      addMillimetrePage(pdf, canvas => {
        canvas.drawForm(pageForms[pageIndex]);
        canvas.drawForm((student ? namedForms : blankForms)[pageIndex]);
        if (student) {
          drawStudentIdentity(canvas, { pdf, unitDisc }, page, student, getBookletCaption(student));
        }
      }),
    );
    await context.reportProgress(sheetIndex + 1, sheetCount);
  }
  if (hasSignatureList) addSignatureList(sheet, assignedStudents);
  return pdf.save();
}
