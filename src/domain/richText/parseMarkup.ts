import { createRichTextBuilder, type RichTextBuilder } from './createRichTextBuilder';
import {
  BRACKETED_FORMULA,
  CODE,
  DISPLAY_FORMULA,
  DOLLAR_FORMULA,
  ESCAPE,
  PICTURE,
  parseFormula,
  STYLE_TAG,
} from './markupSyntax';
import { parsePicture } from './pictureMarkup';
import type { RichText, TextStyle } from './richText';

const TOKEN = new RegExp(
  `(${[ESCAPE, CODE, DISPLAY_FORMULA, BRACKETED_FORMULA, DOLLAR_FORMULA, PICTURE, STYLE_TAG, '\\*+'].join('|')})`,
);
const STYLES_BY_OPENER: Record<string, TextStyle | undefined> = {
  '*': { isItalic: true },
  '**': { isBold: true },
  '***': { isBold: true, isItalic: true },
  '<b>': { isBold: true },
  '<i>': { isItalic: true },
  '<code>': { isCode: true },
  '<sub>': { script: 'sub' },
  '<sup>': { script: 'sup' },
};
// Asterisks count only at the edges of words, so "2*3*4" and "(a+b)*c*(d)" are text.
const OPENING_CONTEXT = /^[\s(["'“‘>][^\s.,)]$/;
const CLOSING_CONTEXT = /^[^\s(][\s.,;:!?)\]"'”’<-]$/;

/** Returns the indexes of the style delimiters in `parts` that have a partner. */
function pairDelimiters(parts: readonly string[]): Map<number, number> {
  const openerIndexes = new Map<number, number>();
  const unclosed = new Map<string, number>();
  for (let index = 1; index < parts.length; index += 2) {
    const token = parts[index];
    const isTag = token[0] === '<';
    const opener = isTag ? token.replace('/', '') : token;
    if (!STYLES_BY_OPENER[opener]) continue;

    const before = (parts[index - 1] || parts[index - 2] || ' ').slice(-1);
    const after = (parts[index + 1] || parts[index + 2] || ' ')[0];
    const canClose = isTag ? token !== opener : CLOSING_CONTEXT.test(before + after);
    const canOpen = isTag ? token === opener : OPENING_CONTEXT.test(before + after);
    const openerIndex = unclosed.get(opener);
    if (canClose && openerIndex !== undefined) {
      openerIndexes.set(openerIndex, openerIndex).set(index, openerIndex);
      unclosed.delete(opener);
    } else if (canOpen) unclosed.set(opener, index);
  }
  return openerIndexes;
}

function addToken(builder: RichTextBuilder, token: string, style: TextStyle): void {
  if (token.startsWith('```')) {
    builder.endParagraph();
    builder.addText(token.slice(token.indexOf('\n') + 1, -4), { isCode: true });
  } else if (token[0] === '`') builder.addText(token.slice(1, -1), { ...style, isCode: true });
  else if (token[0] === '!') builder.addBlock(parsePicture(token));
  else if (token[0] === '*' || token[0] === '<') builder.addText(token, style);
  else if (token.length === 2) builder.addText(token[1], style);
  else {
    const { tex, isDisplayed } = parseFormula(token);
    builder.addFormula(tex, isDisplayed);
  }
}

/** Parses any string. A delimiter with no partner is ordinary text. */
export function parseMarkup(markup: string): RichText {
  // Text is at the even indexes and tokens are at the odd ones.
  const parts = markup.replace(/\r\n?/g, '\n').split(TOKEN);
  const openerIndexes = pairDelimiters(parts);
  const builder = createRichTextBuilder();
  const openStyles = new Map<number, TextStyle | undefined>();
  let style: TextStyle = {};

  parts.forEach((part, index) => {
    const openerIndex = openerIndexes.get(index);
    if (index % 2 === 0) builder.addText(part, style);
    else if (openerIndex === undefined) addToken(builder, part, style);
    else {
      if (openerIndex === index) openStyles.set(index, STYLES_BY_OPENER[part]);
      else openStyles.delete(openerIndex);
      style = Object.assign({}, ...openStyles.values());
    }
  });
  return builder.build();
}
