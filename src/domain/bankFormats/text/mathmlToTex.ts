import { getTextContent, listChildElements, type TreeElement } from './elementTree';

const ACCENT_COMMANDS = new Map([
  ['→', '\\vec'],
  ['¯', '\\overline'],
  ['^', '\\hat'],
  ['~', '\\tilde'],
  ['˙', '\\dot'],
]);
const GROUPING_ELEMENT = /^(math|mrow|mstyle|mpadded|mtd)$/;

export function escapeTex(text: string): string {
  return text.replace(/[\\{}$%&#_]/g, character =>
    character === '\\' ? '\\backslash ' : `\\${character}`,
  );
}

/** Converts presentation MathML, which equation editors write. Null if a part has no conversion. */
export function mathmlToTex(element: TreeElement): string | null {
  const children = listChildElements(element);
  if (element.name === 'semantics') {
    const annotation = children.find(child => /tex$/i.test(child.attributes.encoding ?? ''));
    if (annotation) return getTextContent(annotation);
    return children.length > 0 ? mathmlToTex(children[0]) : '';
  }

  const parts = children.map(mathmlToTex);
  if (parts.includes(null)) return null;
  const [first = '', second = '', third = ''] = parts;
  const text = children.length === 0 ? escapeTex(getTextContent(element).trim()) : '';
  switch (element.name) {
    case 'mi':
    case 'mo':
    case 'mn':
      return /^[a-z]{2,}$/i.test(text) ? `\\operatorname{${text}}` : text;
    case 'mtext':
      return `\\text{${escapeTex(getTextContent(element))}}`;
    case 'mspace':
      return '\\;';
    case 'mfrac':
      return parseFloat(element.attributes.linethickness ?? '') === 0
        ? `{${first} \\atop ${second}}`
        : `\\frac{${first}}{${second}}`;
    case 'msqrt':
      return `\\sqrt{${parts.join('')}}`;
    case 'mroot':
      return `\\sqrt[${second}]{${first}}`;
    case 'msup':
      return `{${first}}^{${second}}`;
    case 'msub':
    case 'munder':
      return `{${first}}_{${second}}`;
    case 'msubsup':
    case 'munderover':
      return `{${first}}_{${second}}^{${third}}`;
    case 'mover':
      return `${ACCENT_COMMANDS.get(second ?? '') ?? `\\overset{${second}}`}{${first}}`;
    case 'mfenced': {
      const { open = '(', close = ')' } = element.attributes;
      return `\\left${escapeTex(open) || '.'}${parts.join(',')}\\right${escapeTex(close) || '.'}`;
    }
    case 'mtable':
      return `\\begin{matrix}${parts.join('\\\\ ')}\\end{matrix}`;
    case 'mtr':
      return parts.join('&');
    default:
      return GROUPING_ELEMENT.test(element.name) ? parts.join('') + text : null;
  }
}
