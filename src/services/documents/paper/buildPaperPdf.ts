import type { DocumentContext } from '../documentContext';
import { createPdfDocument } from '../pdf/createPdfDocument';
import { createPaperAssets } from './createPaperAssets';
import { drawBlankPage, drawBooklet } from './drawBooklet';
import { layOutHeading } from './layOutHeading';
import { layOutQuestion, type QuestionTemplate } from './layOutQuestion';
import { paginateBlocks } from './paginateBlocks';
import type { PaperContext, PaperInput } from './paperContext';
import { getPaperMetrics } from './paperMetrics';

/** Builds one PDF with every booklet of a generation. */
export async function buildPaperPdf(
  context: DocumentContext,
  input: PaperInput,
): Promise<Uint8Array> {
  const { items, booklets } = input.generation;
  const pdf = await createPdfDocument(context, {
    title: `${input.course.code} ${input.exam.name}`,
  });
  const paper: PaperContext = {
    ...context,
    ...input,
    pdf,
    assets: createPaperAssets(pdf, context, input.readFile),
    metrics: getPaperMetrics(pdf.pageSize, input.settings, input.isLargePrint),
  };
  const stepCount = items.length + booklets.length;

  const templatesByItemId: Record<string, QuestionTemplate> = {};
  for (const [itemIndex, item] of items.entries()) {
    await context.reportProgress(itemIndex, stepCount);
    templatesByItemId[item.id] = await layOutQuestion(paper, item);
  }

  const getHeadingLines = await layOutHeading(paper);
  for (const [bookletIndex, { letter, entries }] of booklets.entries()) {
    await context.reportProgress(items.length + bookletIndex, stepCount);
    const questions = entries.map(({ itemId, optionOrder }, index) =>
      templatesByItemId[itemId](index + 1, optionOrder),
    );
    const heading = { lines: getHeadingLines(letter), columnCount: 1 };
    const pages = paginateBlocks([heading, ...questions], paper.metrics);
    drawBooklet(paper, letter, pages);
    if (booklets.length > 1 && pages.length % 2 === 1) drawBlankPage(paper, letter);
  }
  return pdf.save();
}
