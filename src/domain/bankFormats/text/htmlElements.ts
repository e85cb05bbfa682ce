import type { TextStyle } from '../../richText/richText';
import { createTreeParser, type TreeElement } from './elementTree';

function createNameSet(names: string): Set<string> {
  return new Set(names.split(' '));
}

export const BLOCK_ELEMENTS = createNameSet(
  'p div pre blockquote h1 h2 h3 h4 h5 h6 ul ol li dl dt dd table caption tr hr figure figcaption center section article',
);
export const MEDIA_ELEMENTS = createNameSet('audio video iframe object embed svg canvas');
export const HIDDEN_ELEMENTS = createNameSet('script style head xml');
// Rich text has no underline or highlight, so that emphasis becomes bold.
const BOLD_ELEMENTS = createNameSet('b strong u mark th h1 h2 h3 h4 h5 h6');
const ITALIC_ELEMENTS = createNameSet('i em var cite');
const CODE_ELEMENTS = createNameSet('code pre tt kbd samp');

const KNOWN_NAMES = [
  ...[
    BLOCK_ELEMENTS,
    MEDIA_ELEMENTS,
    HIDDEN_ELEMENTS,
    BOLD_ELEMENTS,
    ITALIC_ELEMENTS,
    CODE_ELEMENTS,
  ].flatMap(names => [...names]),
  'a|abbr|big|body|br|col|colgroup|del|font|html|img|ins|label|link|meta|nobr|s|small|source|span',
  'strike|sub|sup|tbody|td|tfoot|thead|wbr|\\w+:\\w+',
].join('|');
const ATTRIBUTE = String.raw`\s+[\w:-]+(?:\s*=\s*(?:"[^"]*"|'[^']*'|[^\s"'<>]+))?`;
const TAG_OR_LESS_THAN = new RegExp(
  String.raw`<math[\s>](?:[^<]|<(?!/?math))*</math>|<[!?]|</?(?:${KNOWN_NAMES})(?:${ATTRIBUTE})*\s*/?>|<img\s|<`,
  'gi',
);

/** Keeps a "<" that opens no HTML element, as in "x<y" and "List<String>", as text. */
export function parseHtml(html: string): TreeElement {
  const { root, parser } = createTreeParser(false);
  const escaped = html
    .replace(/<\?(?!xml)/g, '&lt;?')
    .replace(TAG_OR_LESS_THAN, match => (match === '<' ? '&lt;' : match));
  parser.end(escaped);
  return root;
}

export function getElementStyle({ name, attributes }: TreeElement, inherited: TextStyle) {
  const css = attributes.style ?? '';
  const style = { ...inherited };
  if (BOLD_ELEMENTS.has(name) || /font-weight:\s*(bold|[6-9]00)|underline/.test(css)) {
    style.isBold = true;
  }
  if (ITALIC_ELEMENTS.has(name) || /font-style:\s*italic/.test(css)) style.isItalic = true;
  if (CODE_ELEMENTS.has(name)) style.isCode = true;
  if (name === 'sub' || name === 'sup') style.script = name;
  return style;
}

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** Options often refer to a list in the stem by its markers, as in "I and III". */
export function getListMarker({ name, attributes }: TreeElement, itemIndex: number): string {
  if (name !== 'ol') return '• ';
  const index = itemIndex + (Number(attributes.start) || 1) - 1;
  const listType = `${attributes.type ?? ''};${attributes.style ?? ''}`;
  let marker = String(index + 1);
  if (/^i;|-roman/i.test(listType)) marker = ROMAN_NUMERALS[index] ?? marker;
  if (/^a;|-alpha|-latin/i.test(listType)) marker = String.fromCharCode('a'.charCodeAt(0) + index);
  return `${/^[AI];|upper-/.test(listType) ? marker.toUpperCase() : marker}. `;
}
