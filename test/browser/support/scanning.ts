import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildSampleLayout } from '../../../dev/sheets/buildSampleLayout';
import { photographSheet } from '../../../dev/sheets/photographSheet';
import { drawMarks, type SheetMarks } from '../../../dev/sheets/renderFilledSheet';
import type { GreyImage } from '../../../src/domain/image/greyImage';
import { renderPdfPages } from '../../support/renderPdf';
import { clickButton, savePreviewedPdf } from './controls';
import { openAnswerSheetDialog } from './exams';
import { findChromium } from './findChromium';

const CAMERA_FILE = join(tmpdir(), `marksheaf-camera-${process.pid}.y4m`);
const NEUTRAL_CHROMA = 128;
const PRINT_DPI = 150;

/** For `test.use`. Chromium then plays the picture of `writeCameraFrame` as its camera. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
};

/** Chromium reads the frame each time that a page opens the camera. */
export function writeCameraFrame({ width, height, pixels }: GreyImage): Promise<void> {
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return writeFile(CAMERA_FILE, [header, pixels, Buffer.alloc(pixels.length / 2, NEUTRAL_CHROMA)]);
}

/** Photographs `sheet` at a tilt. */
export function showToCamera(sheet: GreyImage): Promise<void> {
  return writeCameraFrame(photographSheet(sheet, { tiltDegrees: 18, rotationDegrees: 7 }));
}

/** Each of `letters` is one question's marks: "B", "" for a blank or "AC" for a double. */
export function toBubbleIndexes(letters: readonly string[]): number[][] {
  return letters.map(marks => [...marks].map(letter => 'ABCDE'.indexOf(letter)));
}

/**
 * On the Exam screen, exports the blank answer sheet and returns a function that fills in a print of
 * it. `shape` must describe the exam: it gives the positions of the bubbles.
 */
export async function printAnswerSheet(
  page: Page,
  shape: Parameters<typeof buildSampleLayout>[0],
): Promise<(marks: SheetMarks) => GreyImage> {
  await openAnswerSheetDialog(page);
  await page.getByRole('radio', { name: /^Blank sheet/ }).click();
  await clickButton(page, 'Create PDF');
  const [{ width, height, pixels }] = await renderPdfPages(await savePreviewedPdf(page), {
    dpi: PRINT_DPI,
  });
  const layout = buildSampleLayout(shape);
  let seed = 0;
  return marks => {
    const print = { width, height, pixels: pixels.slice(), pixelsPerMm: width / layout.width };
    drawMarks(print, layout.pages[0], marks, ++seed);
    return print;
  };
}

/** From the Exam screen, with the browser's camera in place of the development app's simulated one. */
export async function openScanner(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('devCamera', 'real'));
  await clickButton(page, 'Scan sheets');
}
