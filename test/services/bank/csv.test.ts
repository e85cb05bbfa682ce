import { expect, test } from 'vitest';
import { LANGUAGES } from '../../../src/domain/common/language';
import { buildCsvTemplate } from '../../../src/services/bank/exportBank';
import { readTestBank } from '../../support/banks';
import { createDocumentContext } from '../../support/createDocumentContext';

test.each(LANGUAGES)('the template imports in language %s', async language => {
  const { questions } = await readTestBank(buildCsvTemplate(createDocumentContext({ language })));
  expect(questions).toMatchObject([
    { key: '$2x$' },
    { key: true },
    { key: '6', week: 2, points: 200 },
  ]);
});

test.each([
  'Question,A,B,Answer,Points\nSky?,Red,Blue,B,1.5',
  'Midterm bank;;\n\nPUAN;Soru Metni;A Şıkkı;B Şıkkı;Doğru Cevap\n;;;;\n1,5;Sky?;Red;Blue;b',
  'Question text\tOption 2\tOption 1\tCorrect answer\tMarks\nSky?\tBlue\tRed\tBlue\t1.50',
])('reads %j', async source => {
  expect((await readTestBank(source)).questions).toMatchObject([
    { stem: 'Sky?', options: ['Red', 'Blue'], key: 'Blue', points: 150 },
  ]);
});

test.each([
  ['Sum?,2,4,8,2', 'unclearKey'],
  ['Sky?,Red,,Blue,C', 'emptyOption'],
  [',Red,Blue,,A', 'emptyStem'],
])('skips the row %s as %s', async (row, reason) => {
  expect((await readTestBank(`Question,A,B,C,Answer\n${row}`)).reasons).toEqual([reason]);
});
