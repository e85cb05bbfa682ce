import { expect, test } from 'vitest';
import { typesetMarkup } from '../../../src/services/richText/typesetMarkup';
import {
  createMoodleCategory,
  createMoodleQuestion,
  createMoodleQuiz,
  createTestPicture,
  readTestBank,
} from '../../support/banks';
import { createDocumentContext } from '../../support/createDocumentContext';

async function readQuestion(...parameters: Parameters<typeof createMoodleQuestion>) {
  const { questions } = await readTestBank(createMoodleQuiz(createMoodleQuestion(...parameters)));
  return questions[0];
}

test.each([
  ['<p>One&nbsp;<strong>two</strong></p>\n<p>three</p>', 'One <b>two</b>\nthree'],
  ['\\(a<b\\) and \\(c &gt; <span>d</span>\\)', '$a<b$ and $c > d$'],
  ['Solve $$x^2$$ now', 'Solve $x^2$ now'],
  ['List<String> costs $5 or $10', 'List<String> costs \\$5 or \\$10'],
  ['<pre>if a:\n  $b$</pre>', '`if a:`\n`  $b$`'],
  ['<ol type="I"><li><p>x</p></li><li>y</li></ol>', 'I. x\nII. y'],
  ['<math><mfrac><mn>1</mn><mi>x</mi></mfrac></math>', '$\\frac{1}{x}$'],
  ['<script>alert(1)</script><b onclick="alert(1)">Safe</b>', '<b>Safe</b>'],
])('converts %j', async (html, stem) => {
  expect(await readQuestion(html)).toMatchObject({ stem, key: 'Right', warnings: [] });
});

test('a small table is typeset with aligned columns', async () => {
  const { stem } = await readQuestion(
    '<table><tr><th>Yıl</th><th>%</th></tr><tr><td>\\(x_1\\)</td><td>$5 m<sup>2</sup></td></tr></table>',
  );
  expect(await typesetMarkup(stem, createDocumentContext().loadFont)).toMatchObject([
    { kind: 'display' },
  ]);
});

test('an embedded picture keeps its shape', async () => {
  const files = `<file name="a b.png">${(await createTestPicture()).toString('base64')}</file>`;
  const { stem } = await readQuestion(
    '<img src="@@PLUGINFILE@@/a%20b.png?time=1" alt="Plot" width="200">',
    { files },
  );
  expect(stem).toMatch(/^!\[Plot\]\(picture:[\w-]+ 200x100\)$/);
});

test.each([
  ['linked', 'See <img src="https://example.invalid/plot.png">'],
  ['corrupt', 'See <img alt="plot.png" src="data:image/png;base64,AAAA">'],
])('a %s picture leaves its name and a warning', async (_, html) => {
  expect(await readQuestion(html)).toMatchObject({
    stem: 'See\n[plot.png]',
    warnings: ['missingMedia'],
  });
});

test('a question that Moodle does not shuffle keeps its order', async () => {
  const question = await readQuestion('Pick', { fields: '<shuffleanswers>0</shuffleanswers>' });
  expect(question.keepOptionOrder).toBe(true);
});

test('a topic includes the parent category only where names collide', async () => {
  const paths = [
    '$course$/top/Limits/Easy',
    'Series/Easy',
    'top/Unit 3/I//O',
    '$course$/top/Default for MAT101',
  ];
  const { questions } = await readTestBank(
    createMoodleQuiz(
      ...paths.map(path => createMoodleCategory(path) + createMoodleQuestion('Pick')),
    ),
  );
  expect(questions.map(({ topic }) => topic)).toEqual([
    'Limits / Easy',
    'Series / Easy',
    'I/O',
    '',
  ]);
});

test('a missing end tag loses only its own question', async () => {
  const malformed = createMoodleQuestion('One').replace('Wrong</text>', 'Wrong<text>');
  const { questions, reasons } = await readTestBank(
    createMoodleQuiz(malformed, createMoodleQuestion('Two')),
  );
  expect({ reasons, questions }).toMatchObject({
    reasons: ['malformed'],
    questions: [{ stem: 'Two' }],
  });
});
