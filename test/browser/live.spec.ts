import { expect, type Page } from '@playwright/test';
import { createProjectorLink, readJoinCode, test } from './support/classroom';
import {
  captureDownload,
  clickButton,
  fillField,
  getVisibleText,
  openTab,
} from './support/controls';
import { createCourse, openCourse } from './support/courses';
import {
  chooseAnswers,
  endActivity,
  joinActivity,
  startQuiz,
  startUnscoredActivity,
} from './support/live';
import { pasteRoster } from './support/roster';
import { signIn } from './support/signIn';

const STEMS = ['A polynomial is continuous.', 'A constant has derivative zero.'];

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function submitAndWait(student: Page): Promise<void> {
  await clickButton(student, 'Submit');
  await expect(getVisibleText(student, 'Submitted')).toBeVisible();
}

test('acceptance 9: scores stay hidden until the ranked results page', async ({
  page,
  openDevice,
}) => {
  await signIn(page);
  await createCourse(page);
  await openCourse(page);
  await pasteRoster(page, ['101,Mira Tolland', '102,Jonas Okafor', '103,Nell Varrow']);
  await clickButton(page, 'Back');
  await openTab(page, 'Live');
  const joinPath = `/join/${await startQuiz(page, 'On results page', STEMS)}`;

  const [jonas, mira] = [await openDevice(joinPath), await openDevice(joinPath)];
  await joinActivity(jonas, '999', 'Jonas Okafor');
  await expect(jonas.getByRole('alert')).toContainText('Not on this course list');
  await joinActivity(jonas, '102', 'Jonas Okafor');
  await chooseAnswers(jonas, ['True', 'False']);
  await submitAndWait(jonas);
  await joinActivity(mira, '101', 'Mira Tolland');
  await chooseAnswers(mira, ['True', 'True']);
  await submitAndWait(mira);

  await expect(mira.getByRole('main')).not.toContainText('2/2');
  await expect(page.getByRole('group', { name: 'Mira Tolland' })).toHaveText(
    'Mira Tolland101Submitted',
  );
  await page.reload();
  await expect(getVisibleText(page, '2 of 3 submitted')).toBeVisible();
  await endActivity(page);

  await expect(page.getByRole('group', { name: 'Rank 1: Mira Tolland' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rank 2: Jonas Okafor' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1.5 of 2 average' })).toBeVisible();
  await expect(page.getByRole('group', { name: '2 of 3 took part' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Full marks!' }).getByRole('listitem')).toHaveText([
    /Mira Tolland/,
  ]);
  await expectHeading(mira, 'Full marks!');
  await jonas.reload();
  await expect(jonas.getByRole('group', { name: '2 of 2 your rank' })).toBeVisible();

  await page.context().setOffline(true);
  await clickButton(page, 'Back');
  await openTab(page, 'Live');
  await clickButton(page, /^Week 5 quiz/);
  await openTab(page, 'Missing');
  await expect(getVisibleText(page, 'Nell Varrow')).toBeVisible();
});

test('flow: live activities', async ({ page, openDevice }) => {
  test.slow();
  await signIn(page);
  await createCourse(page);
  await openTab(page, 'Live');
  const students = [await openDevice('/join'), await openDevice('/join')];
  const [mira, jonas] = students;
  const projector = await openDevice('/show');
  await projector.setViewportSize({ width: 1920, height: 1080 });

  async function runActivity(code: string, answerAs: (student: Page) => Promise<void>) {
    await projector.goto(await createProjectorLink(page));
    for (const student of students) {
      await student.goto(`/join/${code}`);
      await clickButton(student, 'Join');
      await answerAs(student);
      await submitAndWait(student);
    }
    await endActivity(page);
  }

  await test.step('quiz', async () => {
    const code = await startQuiz(page, 'On submit', STEMS);
    const projectorPath = await createProjectorLink(page);
    await projector.goto(projectorPath);
    expect(await readJoinCode(projector)).toBe(code);
    const nell = await openDevice(projectorPath);
    await expect(getVisibleText(nell, 'This link has been used')).toBeVisible();

    await nell.goto('/');
    await clickButton(nell, 'Join as student');
    for (const student of [mira, jonas, nell])
      await fillField(student, 'Join code', code.toLowerCase());
    await joinActivity(mira, '20240101', 'Mira Tolland');
    await joinActivity(jonas, '20240102', 'Jonas Okafor');
    await joinActivity(nell, '20240103', 'Nell Varrow');

    await chooseAnswers(mira, ['True']);
    await mira.reload();
    await chooseAnswers(mira, ['True']);
    await mira.getByRole('button', { name: 'Submit' }).dblclick();
    await expectHeading(mira, 'Full marks!');

    await chooseAnswers(jonas, ['False', 'True']);
    await jonas.context().setOffline(true);
    await clickButton(jonas, 'Submit');
    await expect(jonas.getByRole('alert')).toContainText('Connection needed');
    await jonas.context().setOffline(false);
    await submitAndWait(jonas);
    await expect(page.getByRole('group', { name: 'Jonas Okafor' })).toContainText('1/2');
    await expect(projector.getByRole('status')).toHaveText('2 submitted');

    await clickButton(page, 'End');
    await expect(getVisibleText(page, '1 student is still answering')).toBeVisible();
    await clickButton(page, 'End and show results');
    await expectHeading(nell, 'This activity has ended');
    await expect(projector.getByRole('group', { name: 'Rank 2: Jonas Okafor' })).toBeVisible();
    await expect(projector.getByRole('main')).not.toContainText('2024010');
    await openTab(page, 'Questions');
    await expect(page.getByRole('group', { name: 'Question 1' })).toContainText('50% right');
    await clickButton(page, 'Export');
    const csv = await captureDownload(page, () => clickButton(page, 'Every answer (CSV)'));
    expect(csv.toString()).toContain('20240102,Jonas Okafor,2,1,2,');
    await clickButton(page, 'Back');
  });

  await test.step('poll', async () => {
    await runActivity(await startUnscoredActivity(page, 'Poll', ['Limits', 'Series']), student =>
      chooseAnswers(student, ['Series']),
    );
    for (const screen of [page, projector]) {
      await expect(screen.getByRole('listitem')).toHaveText(['Limits0 · 0%', 'Series2 · 100%']);
    }
    await clickButton(page, 'Back');
  });

  await test.step('word cloud', async () => {
    await runActivity(await startUnscoredActivity(page, 'Word cloud'), async student => {
      await fillField(student, 'Your word or phrase', student === mira ? ' LIMITS ' : 'limits');
      if (student === jonas) await fillField(student, 'Entry 2 (optional)', 'Boring');
      await clickButton(student, 'Review');
    });
    const cloud = projector.getByRole('img', { name: 'Word cloud' });
    await expect(cloud).toHaveAccessibleName('Word cloud: limits 2, boring 1');
    await clickButton(page, 'Hide entries');
    await page.getByRole('checkbox', { name: 'Hide boring' }).click();
    await expect(cloud).toHaveAccessibleName('Word cloud: limits 2');
    await clickButton(page, 'Done');
    await clickButton(page, 'Back');
  });

  await test.step('ranking', async () => {
    const code = await startUnscoredActivity(page, 'Ranking', ['Limits', 'Series', 'Vectors']);
    await runActivity(code, async student => {
      for (const option of ['Limits', 'Vectors']) {
        await (student === mira ? dragToTop : pressToTop)(student, option);
      }
      await clickButton(student, 'Review');
    });
    for (const screen of [page, projector]) {
      await expect(screen.getByRole('listitem')).toHaveText([
        '1. Vectorsmean rank 1.00',
        '2. Limitsmean rank 2.00',
        '3. Seriesmean rank 3.00',
      ]);
    }
  });
});

async function dragToTop(student: Page, option: string): Promise<void> {
  const rows = student.getByRole('listitem');
  const handlePosition = { x: 20, y: 30 };
  await rows.filter({ hasText: option }).dragTo(rows.first(), {
    sourcePosition: handlePosition,
    targetPosition: handlePosition,
  });
}

async function pressToTop(student: Page, option: string): Promise<void> {
  const button = student.getByRole('button', { name: `Move up: ${option}` });
  while (await button.isEnabled()) await button.click();
}
