import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  buildSheetPdf,
  ONE_BLANK_SHEET,
} from '../../../src/services/documents/sheet/buildSheetPdf';
import { createDocumentContext } from '../../../test/support/createDocumentContext';
import { buildSampleLayout, SAMPLE_HEADING } from '../../sheets/buildSampleLayout';
import { createLayoutFile } from '../../sheets/layoutFile';

/** Writes a blank answer sheet as DIRECTORY/sheet.pdf, and its layout as DIRECTORY/layout.json. */
export async function runVerb(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      questions: { type: 'string', default: '100' },
      options: { type: 'string', default: '5' },
      digits: { type: 'string', default: '10' },
      booklets: { type: 'string', default: '4' },
      paper: { type: 'string', default: 'a4' },
    },
  });
  const layout = buildSampleLayout({
    optionCounts: Array<number>(Number(values.questions)).fill(Number(values.options)),
    studentNumbers: ['0'.repeat(Number(values.digits))],
    bookletCount: Number(values.booklets),
    paperSize: values.paper === 'letter' ? 'letter' : 'a4',
  });
  const source = { ...SAMPLE_HEADING, layout };
  const pdfBytes = await buildSheetPdf(createDocumentContext(), source, ONE_BLANK_SHEET);

  const [directory] = positionals;
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'sheet.pdf'), pdfBytes);
  await writeFile(path.join(directory, 'layout.json'), JSON.stringify(createLayoutFile(layout)));
}
