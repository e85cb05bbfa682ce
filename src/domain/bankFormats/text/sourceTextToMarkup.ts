import { MAX_STEM_LENGTH } from '../../bank/questionRules';
import { formatPicture } from '../../richText/pictureMarkup';
import type { TextAttachments } from '../sourceEntry';
import { attachImage, type EmbeddedFiles, htmlToMarkup } from './htmlToMarkup';
import { runsToMarkup } from './runsToMarkup';

const SPECIAL_CHARACTER = /[$*`\\<!&\t\n\u00a0]| {2}/;
const HTML_SIGN = /<\/\w+>|<br\s*\/?>|<img\s[^<>]*src|&(#\d+|[a-z]{2,8});/i;
const HTML_OUTSIDE_MARKUP = /<(p|br|img|div|span|pre|table|strong|em)[\s/>]/;
const MARKDOWN_IMAGE = /!\[([^[\]]*)\]\(([^()\s]+)[^()]*\)/g;

/** Keeps `text` as it is written, apart from its formulas. */
export function plainTextToMarkup(text: string): string {
  const isUnchanged = !SPECIAL_CHARACTER.test(text) || text.length > MAX_STEM_LENGTH;
  return isUnchanged ? text.trim() : runsToMarkup([{ text }]);
}

/** `format` is the name of a Moodle text format. Its default format may or may not hold HTML. */
export function sourceTextToMarkup(
  source: string,
  format: string | undefined,
  attachments: TextAttachments,
  files?: EmbeddedFiles,
): string {
  const text = source.trim().replaceAll('[tex]', '\\(').replaceAll('[/tex]', '\\)');
  if (!SPECIAL_CHARACTER.test(text) || format?.startsWith('plain')) return plainTextToMarkup(text);
  if (format === 'markdown' && (text.includes('`') || !HTML_OUTSIDE_MARKUP.test(text))) {
    return text.replace(MARKDOWN_IMAGE, (_, alt, src) =>
      formatPicture(attachImage({ src, alt }, attachments, files)),
    );
  }
  if (format !== 'html' && !HTML_SIGN.test(text)) return plainTextToMarkup(text);
  const markup = htmlToMarkup(text, attachments, files);
  // An option such as "<br>" in a quiz about HTML is meant literally.
  return markup === '' && !/<\/p>|&nbsp;/.test(text) ? plainTextToMarkup(text) : markup;
}
