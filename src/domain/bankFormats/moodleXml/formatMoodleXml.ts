import { TRUE_OPTION_INDEX } from '../../common/optionLetters';
import { toDecimal } from '../../common/points';
import { listPictures } from '../../richText/pictureMarkup';
import { toPlainText } from '../../richText/toPlainText';
import { formatCategoryPath } from '../categories';
import type { ExportedQuestion } from '../exportedQuestion';
import { createTruthAnswers } from '../sourceAnswers';
import { FULL_CREDIT } from '../sourceEntry';
import { escapeXml } from '../text/escapeXml';
import { markupToHtml } from '../text/markupToHtml';
import { MOODLE_TYPE_NAMES } from './moodleTypeNames';

const MAX_NAME_LENGTH = 60;

function formatText(text: string): string {
  return `<text>${escapeXml(text)}</text>`;
}

function formatRichText(markup: string, { pictures }: ExportedQuestion): string {
  const getFileName = (fileId: string) =>
    `${fileId}.${pictures.get(fileId)?.mimeType === 'image/png' ? 'png' : 'jpg'}`;
  const files = [...new Set(listPictures(markup).map(picture => picture.fileId))].map(
    fileId =>
      `<file name="${getFileName(fileId)}" path="/" encoding="base64">${pictures.get(fileId)?.base64 ?? ''}</file>`,
  );
  const html = markupToHtml(markup, fileId => `@@PLUGINFILE@@/${getFileName(fileId)}`);
  return formatText(html) + files.join('');
}

function formatAnswers(question: ExportedQuestion): string[] {
  const { type, correctOptionIndex } = question;
  if (type === 'mc') {
    return [
      '<single>true</single>',
      `<shuffleanswers>${!question.keepOptionOrder}</shuffleanswers>`,
      '<answernumbering>ABCD</answernumbering>',
      ...question.options.map((option, index) => {
        const credit = index === correctOptionIndex ? FULL_CREDIT : 0;
        return `<answer fraction="${credit}" format="html">${formatRichText(option, question)}</answer>`;
      }),
    ];
  }
  // An unescaped asterisk is a wildcard in Moodle's short answers.
  const answers =
    type === 'tf'
      ? createTruthAnswers(correctOptionIndex === TRUE_OPTION_INDEX)
      : question.acceptedAnswers.map(text => ({
          text: text.replaceAll('*', '\\*'),
          credit: FULL_CREDIT,
        }));
  return answers.map(
    ({ text, credit }) => `<answer fraction="${credit}">${formatText(text)}</answer>`,
  );
}

export function formatMoodleQuestion(question: ExportedQuestion, previousTopic?: string): string {
  const { topic, estimatedDifficulty } = question;
  const name = [...toPlainText(question.stem)].slice(0, MAX_NAME_LENGTH).join('');
  const tags = [
    `week:${question.week}`,
    ...question.outcomeCodes.map(code => `outcome:${code}`),
    ...(estimatedDifficulty ? [`difficulty:${estimatedDifficulty}`] : []),
  ];
  const fields = [
    `<name>${formatText(name)}</name>`,
    `<questiontext format="html">${formatRichText(question.stem, question)}</questiontext>`,
    `<defaultgrade>${toDecimal(question.points)}</defaultgrade>`,
    ...formatAnswers(question),
    `<tags>${tags.map(tag => `<tag>${formatText(tag)}</tag>`).join('')}</tags>`,
  ];
  const category = `<question type="category"><category>${formatText(formatCategoryPath(topic))}</category></question>\n`;
  return `${topic === previousTopic ? '' : category}<question type="${MOODLE_TYPE_NAMES[question.type]}">\n  ${fields.join('\n  ')}\n</question>\n`;
}

export function formatMoodleQuiz(formattedQuestions: readonly string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<quiz>\n${formattedQuestions.join('')}</quiz>\n`;
}
