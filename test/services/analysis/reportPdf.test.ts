import { expect, test } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import { buildReportPdf } from '../../../src/services/documents/report/buildReportPdf';
import type { ReportBlock } from '../../../src/services/documents/report/types';
import { createDocumentContext } from '../../support/createDocumentContext';
import { countDarkPixels, extractPdfText, renderPdfPages } from '../../support/renderPdf';

const context = createDocumentContext({ institution: 'Northmere University' });
const buildPdf = (...blocks: ReportBlock[]) => buildReportPdf(context, { title: 'Report', blocks });
const buildTable = (rows: string[][]): ReportBlock => ({
  kind: 'table',
  columns: [{ header: 'Header' }],
  rows,
});

test('a long table repeats its header on numbered pages, and loses no row', async () => {
  const rows = createRange(100).map(index => [`row-${index}`]);
  const pages = await extractPdfText(await buildPdf(buildTable(rows)));
  expect(pages).toEqual(
    [1, 2, 3].map(page => expect.stringMatching(`Header[^]*Page ${page} of 3`)),
  );
  expect(pages.join(' ').match(/row-\d+/g)).toEqual(rows.flat());
});

test('a cell that is taller than a page continues on the next', async () => {
  const lines = createRange(120).map(index => `line-${index}`);
  const pages = await extractPdfText(await buildPdf(buildTable([[lines.join('\n')]])));
  expect(pages.join(' ').match(/line-\d+/g)).toEqual(lines);
});

test('a heading is never the last thing on a page', async () => {
  const blocks = createRange(60).flatMap((index): ReportBlock[] => [
    { kind: 'heading', text: 'heading' },
    { kind: 'paragraph', text: `body${'\nmore'.repeat(index % 4)}` },
  ]);
  const pages = await extractPdfText(await buildPdf(...blocks));
  const countMatches = (pattern: RegExp) => pages.map(page => page.match(pattern)?.length);
  expect(pages.length).toBeGreaterThan(4);
  expect(countMatches(/heading/g)).toEqual(countMatches(/body/g));
});

test('consecutive page breaks add no empty page', async () => {
  const pageBreak = { kind: 'pageBreak' } as const;
  const bytes = await buildPdf(pageBreak, pageBreak, { kind: 'paragraph', text: 'end' }, pageBreak);
  expect(await extractPdfText(bytes)).toEqual([
    expect.stringContaining('Northmere University'),
    expect.stringContaining('end'),
  ]);
});

test.each(['ışğİŞĞ', 'Παπαδοπούλου', 'Шостакович'])('the glyphs of %s are drawn', async name => {
  const countInkPixels = async (text: string) => {
    const [page] = await renderPdfPages(await buildPdf(buildTable([[text]])), { dpi: 100 });
    return countDarkPixels(page);
  };
  expect(await countInkPixels(name)).toBeGreaterThan((await countInkPixels('')) + 5 * name.length);
});

test('a narrow column widens for the longest word of its header', async () => {
  const columns = [{ header: 'Name', weight: 20 }, { header: 'Comprehensive final' }];
  const [page] = await extractPdfText(await buildPdf({ kind: 'table', columns, rows: [['', '']] }));
  expect(page).toContain('Comprehensive');
});
