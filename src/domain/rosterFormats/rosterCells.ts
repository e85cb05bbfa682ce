const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const DATE_OR_DECIMAL = /^(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]\d{2,4}|\d{1,3}[.,]\d\d?)$/;
/** How spreadsheets and scripts write a value that is missing or could not be computed. */
const MISSING_VALUE = /^(?:#.*|nan?|null|none|yok)$/i;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:[.,'\s]\d{3})+$/;

/** Rewrites 2.0240101E+07, which still has every digit, and leaves 2.02E+07 as it is. */
function expandLosslessNotation(text: string): string {
  const match = /^(\d)[.,](\d*[1-9])E\+?(\d+)$/i.exec(text);
  return match && match[2].length === Number(match[3]) ? match[1] + match[2] : text;
}

/** Removes what spreadsheets and learning platforms add around a student number. */
export function readNumberCell(cell = ''): string {
  if (/^\d+$/.test(cell)) return cell;
  const text = cell
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim()
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/^['#](?=[\w.-]+$)/, '')
    .replace(/^(\d{4,})[.,]00?$/, '$1');
  if (MISSING_VALUE.test(text)) return '';
  return GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : expandLosslessNotation(text);
}

export function readNameCell(cell = ''): string {
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1')
    .replace(/^'(?=[=+@-])/, '')
    .normalize('NFC');
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

export function resemblesStudentNumber(cell: string): boolean {
  const text = readNumberCell(cell);
  if (isScientificNotation(text)) return true;
  return hasDigit(text) && !/[\s@:,+%]/.test(text) && !DATE_OR_DECIMAL.test(text);
}

export function resemblesName(cell: string): boolean {
  return /[A-Za-z\u00c0-\uffff]/.test(cell) && !/[\d@]/.test(cell);
}

/** True when at least half of `items` pass `predicate`, and at least one does. */
export function isMostly<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.length > 0 && items.filter(predicate).length * 2 >= items.length;
}
