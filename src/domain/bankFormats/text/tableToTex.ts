import { parseMarkup } from '../../richText/parseMarkup';
import type { Inline } from '../../richText/richText';
import { getTextContent, listChildElements, type TreeElement } from './elementTree';
import { escapeTex } from './mathmlToTex';

/** A formula cannot wrap or break across pages, so only a small table becomes one. */
const MAX_ROW_LENGTH = 70;
const MAX_TABLE_TEX_LENGTH = 2000;
/** TeX's text mode has no escape for the first three, and would change the quotes. */
const UNTYPESETTABLE_TEXT = /[\\^~`"\u2e80-\uffff]/;

function listRows(element: TreeElement): TreeElement[] {
  return element.name === 'tr' ? [element] : listChildElements(element).flatMap(listRows);
}

function hasComplexContent(element: TreeElement): boolean {
  return listChildElements(element).some(
    child =>
      /^(table|img)$/.test(child.name) ||
      Number(child.attributes.colspan) > 1 ||
      Number(child.attributes.rowspan) > 1 ||
      hasComplexContent(child),
  );
}

function inlineToTex(inline: Inline): string | null {
  if (inline.kind === 'formula') return `{${inline.tex}}`;
  if (UNTYPESETTABLE_TEXT.test(inline.text)) return null;
  const text = `\\${inline.isBold ? 'textbf' : 'text'}{${escapeTex(inline.text)}}`;
  return inline.script ? `{}${inline.script === 'sub' ? '_' : '^'}{${text}}` : text;
}

function cellToTex(markup: string): string | null {
  const blocks = parseMarkup(markup);
  const parts = blocks.flatMap(block =>
    block.kind === 'paragraph' ? block.inlines.map(inlineToTex) : null,
  );
  return blocks.length > 1 || parts.includes(null) ? null : parts.join('');
}

/** Rich text has no tables, but a TeX array aligns and rules one. Null if `table` does not suit. */
export function tableToTex(
  table: TreeElement,
  convertCell: (cell: TreeElement) => string,
): string | null {
  const rows = listRows(table);
  const isWide = rows.some(row => getTextContent(row).replace(/\s+/g, ' ').length > MAX_ROW_LENGTH);
  if (rows.length < 2 || isWide || hasComplexContent(table)) return null;

  const cells = rows.map(row => listChildElements(row).map(cell => cellToTex(convertCell(cell))));
  const body = cells.map(row => `${row.join(' & ')} \\\\ \\hline`).join('\n');
  if (cells.flat().includes(null) || body.length > MAX_TABLE_TEX_LENGTH) return null;
  const columnCount = Math.max(...cells.map(row => row.length));
  return `\\begin{array}{|${'c|'.repeat(columnCount)}} \\hline\n${body}\n\\end{array}`;
}
