import { randomUUID } from 'node:crypto';
import { listPictureIds } from '../../../src/domain/bank/questionPictures';
import type { QuestionContent } from '../../../src/domain/bank/records';
import { OPTION_LETTERS, TRUE_OPTION_INDEX } from '../../../src/domain/common/optionLetters';
import { readBank } from '../../../src/services/bank/readBank';
import { createDocumentContext } from '../../../test/support/createDocumentContext';
import { nodeImageCodec } from '../../../test/support/nodeImageCodec';
import { printFileResults } from '../printFileResults';

function describeKey({ type, correctOptionIndex, acceptedAnswers }: QuestionContent) {
  if (correctOptionIndex === null) return acceptedAnswers[0];
  return type === 'tf'
    ? correctOptionIndex === TRUE_OPTION_INDEX
    : OPTION_LETTERS[correctOptionIndex];
}

export function runVerb(filePaths: string[]): Promise<void> {
  const { t } = createDocumentContext();
  return printFileResults(filePaths, async bytes => {
    const result = await readBank(bytes, { images: nodeImageCodec, createId: randomUUID });
    if (!result.ok) {
      const { cause, lineNumber } = result;
      return { ok: false, cause, message: t(`imports.refusals.${cause}`, { lineNumber }) };
    }
    const { questions, skipped, passageCount } = result.value;
    return {
      ok: true,
      questions: questions.map(({ content, ...details }) => ({
        ...content,
        key: describeKey(content),
        images: listPictureIds([content]).length,
        ...details,
      })),
      skipped,
      passageCount,
    };
  });
}
