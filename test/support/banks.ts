import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { type BankSource, readBank } from '../../src/services/bank/readBank';
import { nodeImageCodec } from './nodeImageCodec';

/** A PNG of 80 by 40 pixels in one colour. */
export function createTestPicture(background = 'red'): Promise<Buffer> {
  return sharp({ create: { width: 80, height: 40, channels: 3, background } })
    .png()
    .toBuffer();
}

export function tryReadBank(source: BankSource) {
  return readBank(source, { images: nodeImageCodec, createId: randomUUID });
}

/** Merges each question's content and details, with `key` as the text of the right answer. */
export async function readTestBank(source: BankSource) {
  const result = await tryReadBank(source);
  if (!result.ok) throw new Error(`Bank refused with cause ${result.cause}`);
  const questions = result.value.questions.map(({ content, ...details }) => {
    const answers = { mc: content.options, tf: [true, false], short: content.acceptedAnswers };
    return { ...content, ...details, key: answers[content.type][content.correctOptionIndex ?? 0] };
  });
  return { ...result.value, questions, reasons: result.value.skipped.map(({ reason }) => reason) };
}

export function createMoodleQuiz(...questions: string[]): string {
  return `<?xml version="1.0"?><quiz>${questions.join('')}</quiz>`;
}

export function createMoodleCategory(path: string): string {
  return `<question type="category"><category><text>${path}</text></category></question>`;
}

/** A multiple-choice question with the options "Wrong" and "Right". */
export function createMoodleQuestion(html: string, { files = '', fields = '' } = {}): string {
  return `<question type="multichoice">
    <questiontext format="html"><text><![CDATA[${html}]]></text>${files}</questiontext>
    <answer fraction="0"><text>Wrong</text></answer>
    <answer fraction="100"><text>Right</text></answer>${fields}
  </question>`;
}
