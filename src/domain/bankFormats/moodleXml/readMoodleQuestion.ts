import { DIFFICULTIES, QUESTION_TYPES, type QuestionType } from '../../bank/records';
import { toPoints } from '../../common/points';
import { formatPicture } from '../../richText/pictureMarkup';
import { createTruthAnswers, parseTruthValue } from '../sourceAnswers';
import {
  attachPicture,
  createTextAttachments,
  FULL_CREDIT,
  type SkipReason,
  type SourceAnswer,
  type SourceEntry,
  type TextAttachments,
} from '../sourceEntry';
import {
  findChildElement,
  getTextContent,
  listChildElements,
  type TreeElement,
  type TreeNode,
} from '../text/elementTree';
import { escapeXml } from '../text/escapeXml';
import { sourceTextToMarkup } from '../text/sourceTextToMarkup';
import { MOODLE_TYPE_NAMES } from './moodleTypeNames';

function readField(parent: TreeElement, name: string): string {
  return getTextContent(findChildElement(parent, name)).trim();
}

function isSwitchedOff(question: TreeElement, name: string): boolean {
  return /^(false|0)$/i.test(readField(question, name));
}

function formatAsHtml(node: TreeNode): string {
  if (typeof node === 'string') return escapeXml(node);
  const attributes = Object.entries(node.attributes).map(
    ([name, value = '']) => ` ${name}="${escapeXml(value)}"`,
  );
  const endTag = node.name === 'br' ? '' : `</${node.name}>`;
  return `<${node.name}${attributes.join('')}>${node.children.map(formatAsHtml).join('')}${endTag}`;
}

function readMarkup(
  field: TreeElement | undefined,
  attachments: TextAttachments,
  defaultFormat?: string,
): string {
  const text = findChildElement(field, 'text') ?? field;
  const files = new Map(
    listChildElements(field, 'file').map(file => [
      file.attributes.name ?? '',
      getTextContent(file),
    ]),
  );
  // Files that are written by hand or by a script may hold their HTML unescaped.
  if (text && listChildElements(text).length > 0) {
    return sourceTextToMarkup(text.children.map(formatAsHtml).join(''), 'html', attachments, files);
  }
  const format = field?.attributes.format ?? defaultFormat;
  return sourceTextToMarkup(getTextContent(text), format, attachments, files);
}

function readStem(question: TreeElement, attachments: TextAttachments): string {
  const stem =
    readMarkup(findChildElement(question, 'questiontext'), attachments) ||
    readMarkup(findChildElement(question, 'name'), attachments);
  // Moodle 1.9 kept one picture beside the text.
  const base64 = readField(question, 'image_base64');
  const imageName = readField(question, 'image');
  if (!base64 && !imageName) return stem;
  return `${stem}\n${formatPicture(attachPicture(attachments, { base64 }, base64 ? '' : imageName))}`;
}

function readAnswers(
  question: TreeElement,
  type: QuestionType,
  attachments: TextAttachments,
): SourceAnswer[] {
  const stemFormat = findChildElement(question, 'questiontext')?.attributes.format;
  const answers = listChildElements(question, 'answer').map(answer => ({
    text:
      type === 'mc'
        ? readMarkup(answer, attachments, stemFormat)
        : readField(answer, 'text').replaceAll('\\*', '*'),
    credit: parseFloat(answer.attributes.fraction ?? '') || 0,
  }));
  if (type !== 'tf') return answers;
  const keyIndex = answers.findIndex(answer => answer.credit >= FULL_CREDIT);
  if (keyIndex < 0) return [];
  return createTruthAnswers(parseTruthValue(answers[keyIndex].text) ?? keyIndex === 0);
}

function readTags(question: TreeElement) {
  const tags = listChildElements(findChildElement(question, 'tags')).map(tag =>
    getTextContent(tag).trim(),
  );
  const listValues = (prefix: string) =>
    tags.filter(tag => tag.startsWith(prefix)).map(tag => tag.slice(prefix.length));
  return {
    week: listValues('week:').map(Number).at(0),
    outcomeCodes: listValues('outcome:'),
    estimatedDifficulty: DIFFICULTIES.find(level => tags.includes(`difficulty:${level}`)),
  };
}

/** Identifies the question by its name, because the text of a plug-in's question is often code. */
export function skipMoodleQuestion(question: TreeElement, reason: SkipReason): SourceEntry {
  const attachments = createTextAttachments();
  const name = readMarkup(findChildElement(question, 'name'), attachments);
  return { kind: 'skipped', reason, stem: name || readStem(question, attachments) };
}

export function readMoodleQuestion(question: TreeElement, categoryPath: string[]): SourceEntry {
  const attachments = createTextAttachments();
  const type = QUESTION_TYPES.find(name => MOODLE_TYPE_NAMES[name] === question.attributes.type);
  if (!type) return skipMoodleQuestion(question, 'unsupportedType');
  const stem = readStem(question, attachments);
  if (type === 'mc' && isSwitchedOff(question, 'single')) {
    return { kind: 'skipped', reason: 'multipleAnswers', stem };
  }
  const grade = readField(question, 'defaultgrade');
  const tags = readTags(question);
  // Moodle shuffles by default, so only in our own export, which has a week, is it a decision.
  const shuffleSetting = tags.week === undefined ? undefined : false;
  return {
    kind: 'question',
    type,
    stem,
    answers: readAnswers(question, type, attachments),
    categoryPath,
    keepOptionOrder: isSwitchedOff(question, 'shuffleanswers') || shuffleSetting,
    points: grade === '' ? undefined : toPoints(Number(grade)),
    ...tags,
    ...attachments,
  };
}
