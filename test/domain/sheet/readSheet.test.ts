import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildSampleLayout } from '../../../dev/sheets/buildSampleLayout';
import { photographSheet } from '../../../dev/sheets/photographSheet';
import { renderFilledSheet, type SimulatedAnswer } from '../../../dev/sheets/renderFilledSheet';
import { createSeededRandom } from '../../../src/domain/common/random';
import type { Point } from '../../../src/domain/sheet/layout';
import { readSheet } from '../../../src/domain/sheet/readSheet';
import { warpImage } from '../../../src/domain/sheet/warpImage';
import {
  answerGroups,
  answers,
  expectedAnswers,
  identity,
  layout,
  optionCounts,
  page,
  pixelsPerMm,
} from './sampleSheet';
import {
  applyShadow,
  formatAnswers,
  mapPageLevels,
  readPage,
  tryReadPage,
} from '../../support/sheetImages';

function renderFirstAnswer(answer: SimulatedAnswer) {
  return renderFilledSheet(layout, { ...identity, answers: [answer, ...answers.slice(1)] });
}

function coverDisc(center: Point, radius: number, coverLevel: number) {
  return mapPageLevels(page, layout, (level, x, y) =>
    (x - center.x) ** 2 + (y - center.y) ** 2 < radius ** 2 ? coverLevel : level,
  );
}

describe('capture conditions', () => {
  it.each([0, 90, 180, 270, 40])('reads a tilted photo rotated by %i degrees', rotationDegrees => {
    const photo = photographSheet(page, { width: 1440, tiltDegrees: 25, rotationDegrees });
    expect(formatAnswers(readPage(photo, layout))).toEqual(expectedAnswers);
  });

  it('reads a mirrored frame', () => {
    const mirrored = warpImage(page, page, (x, y) => ({ x: page.width - x, y, gain: 1 }));
    expect(formatAnswers(readPage(mirrored, layout))).toEqual(expectedAnswers);
  });

  it('follows a curl that moves the middle of the page by more than a bubble radius', () => {
    const curled = warpImage(page, page, (x, y) => {
      const shift = 3 * pixelsPerMm * Math.sin((Math.PI * x) / page.width);
      return { x, y: y + shift, gain: 1 };
    });
    expect(formatAnswers(readPage(curled, layout))).toEqual(expectedAnswers);
  });

  it.each([0.6, 1.6])('reads the same marks and doubts at gamma %f', gamma => {
    const marks: SimulatedAnswer[] = [
      [],
      [1, 2],
      [{ index: 3, style: 'tick' }],
      ...answers.slice(3),
    ];
    const filled = renderFilledSheet(layout, { ...identity, answers: marks });
    const adjusted = mapPageLevels(filled, layout, level => 255 * (level / 255) ** gamma);
    expect(formatAnswers(readPage(photographSheet(adjusted), layout))).toEqual([
      '',
      'BC?',
      '?',
      ...expectedAnswers.slice(3),
    ]);
  });

  it('finds no marks on a blank photocopy under a shadow', () => {
    const blank = renderFilledSheet(layout, {
      name: '',
      studentNumber: '',
      booklet: null,
      answers: [],
    });
    const random = createSeededRandom(1);
    const photocopy = mapPageLevels(
      blank,
      layout,
      level => 235 * (level / 255) ** 1.8 + (random() - 0.5) * 24,
    );
    const photo = photographSheet(mapPageLevels(photocopy, layout, applyShadow));
    expect(readPage(photo, layout).groups.flatMap(group => group.markedIndexes)).toEqual([]);
  });

  it('reads marks on both sides of a shadow edge', () => {
    const photo = photographSheet(mapPageLevels(page, layout, applyShadow));
    expect(formatAnswers(readPage(photo, layout))).toEqual(expectedAnswers);
  });

  it('reads a sheet with a blot on one copy of its code', () => {
    expect(formatAnswers(readPage(coverDisc({ x: 40, y: 11 }, 3, 20), layout))).toEqual(
      expectedAnswers,
    );
  });
});

describe('marks', () => {
  it.each<[string, SimulatedAnswer, string]>([
    ['leaves an untouched blank unreviewed', [], ''],
    ['reviews a double', [0, 3], 'AD?'],
    ['reviews a tick', [{ index: 1, style: 'tick' }], '?'],
    ['reviews a faint mark', [{ index: 1, style: 'faint' }], '?'],
    ['reviews a circled bubble', [{ index: 1, style: 'circle' }], '?'],
    ['ignores a clean erasure beside a mark', [4, { index: 1, style: 'erased' }], 'E'],
  ])('%s', (_, answer, expected) => {
    const photo = photographSheet(renderFirstAnswer(answer));
    expect(formatAnswers(readPage(photo, layout))[0]).toBe(expected);
  });

  it('takes a full mark beside a lighter one for a double', () => {
    const lighter = answerGroups[0].bubbles[2];
    expect(formatAnswers(readPage(coverDisc(lighter, 2, 115), layout))[0]).toBe('AC?');
  });

  it('reviews every row when each has a tick on the same letter', () => {
    const ticks = answers.map((): SimulatedAnswer => [{ index: 0, style: 'tick' }]);
    const ticked = renderFilledSheet(layout, { ...identity, answers: ticks });
    expect(formatAnswers(readPage(ticked, layout))).not.toContain('');
  });

  it('reviews a row whose mark is hidden by glare', () => {
    const glared = coverDisc(answerGroups[1].bubbles[3], 3, 255);
    expect(formatAnswers(readPage(glared, layout))[1]).toBe('?');
  });

  it('reviews the blanks of a 1-bit scan that shows no answer at all', () => {
    const faintMarks = answers.map((): SimulatedAnswer => [{ index: 0, style: 'faint' }]);
    const filled = renderFilledSheet(
      layout,
      { ...identity, answers: faintMarks },
      { pixelsPerMm: 8 },
    );
    const scan = mapPageLevels(filled, layout, level => (level > 140 ? 255 : 0));
    expect(new Set(formatAnswers(readPage(scan, layout)))).toEqual(new Set(['?']));
  });

  it('reviews the speckles that a 1-bit scan makes of an erasure', () => {
    const random = createSeededRandom(1);
    const filled = renderFilledSheet(
      layout,
      { ...identity, answers: [[0], ...answers.slice(1)] },
      { pixelsPerMm: 8 },
    );
    const [bubble] = answerGroups[0].bubbles;
    const scan = mapPageLevels(filled, layout, (level, x, y) => {
      const isErased = Math.hypot(x - bubble.x, y - bubble.y) < bubble.radius;
      const isBlack = isErased ? random() < 0.78 : level < 205;
      return isBlack ? 0 : 255;
    });
    expect(formatAnswers(readPage(scan, layout))[0]).toBe('A?');
  });
});

describe('refusals', () => {
  const otherLayout = buildSampleLayout({ optionCounts, examId: 'other-exam' });

  it('names the exam that another sheet belongs to', () => {
    expect(readSheet(page, { examId: otherLayout.examId, layouts: [otherLayout, layout] })).toEqual(
      { ok: false, cause: 'other-exam', examId: layout.examId },
    );
  });

  it('refuses the sheet of an exam that is not in the workspace', () => {
    expect(tryReadPage(page, otherLayout)).toEqual({
      ok: false,
      cause: 'other-exam',
      examId: null,
    });
  });

  it('refuses a layout of this exam that has not been synced', () => {
    const letterLayout = buildSampleLayout({ optionCounts, paperSize: 'letter' });
    expect(tryReadPage(page, letterLayout)).toEqual({ ok: false, cause: 'unknown-layout' });
  });

  it('refuses a newer format', () => {
    const newer = renderFilledSheet({ ...layout, formatVersion: 2 }, { ...identity, answers });
    expect(tryReadPage(newer, layout)).toEqual({ ok: false, cause: 'newer-format' });
  });

  it.each([
    ['a covered marker', () => coverDisc(layout.markers[2], 9, 170)],
    ['a nearly dark frame', () => mapPageLevels(page, layout, level => level * 0.04)],
    ['an image of one pixel', () => ({ width: 1, height: 1, pixels: new Uint8Array(1) })],
  ])('refuses %s', (_, createImage) => {
    expect(tryReadPage(createImage(), layout)).toEqual({ ok: false, cause: 'markers-not-found' });
  });

  it('refuses a sheet whose answers are partly covered', () => {
    const covered = coverDisc(answerGroups[14].bubbles[2], 22, 255);
    expect(tryReadPage(covered, layout)).toEqual({ ok: false, cause: 'unreadable' });
  });

  it('refuses answers that lie one column away from their position', () => {
    const [first, second] = answerGroups[0].bubbles;
    const start = Math.round(answerGroups[0].area.y * pixelsPerMm) * page.width;
    const end = Math.round(250 * pixelsPerMm) * page.width;
    const shift = Math.round((second.x - first.x) * pixelsPerMm);
    const pixels = page.pixels.slice().copyWithin(start + shift, start, end);
    expect(tryReadPage({ ...page, pixels }, layout)).toEqual({ ok: false, cause: 'unreadable' });
  });
});

it('reads a sheet printed in format version 1 with its stored layout', async () => {
  const storedLayout = JSON.parse(readFileSync('test/fixtures/sheet-v1/layout.json', 'utf8'));
  const { data, info } = await sharp('test/fixtures/sheet-v1/page.jpg')
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const reading = readPage({ ...info, pixels: data }, storedLayout);
  expect(formatAnswers(reading)).toEqual(['A', 'E', 'BC?', '', 'B']);
});
