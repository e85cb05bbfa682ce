import { buildSampleLayout } from '../../../dev/sheets/buildSampleLayout';
import { renderFilledSheet } from '../../../dev/sheets/renderFilledSheet';
import { createRange } from '../../../src/domain/common/collections';

export const optionCounts = Array<number>(40).fill(5);
export const layout = buildSampleLayout({ optionCounts });
export const answerGroups = layout.pages[0].groups.filter(group => group.kind === 'answer');
export const identity = { name: 'Ada Lovelace', studentNumber: '0012345', booklet: 'B' };
export const answers = createRange(40).map(index => [(index * 3) % 5]);
export const expectedAnswers = answers.map(([index]) => 'ABCDE'[index]);
export const page = renderFilledSheet(layout, { ...identity, answers });
export const pixelsPerMm = page.width / layout.width;
