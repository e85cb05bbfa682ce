import { expect, type Page } from '@playwright/test';
import decodeQr from 'jsqr';
import sharp from 'sharp';
import { enterIdentity } from './classroom';
import { clickButton, openTab } from './controls';
import { createCourse, openCourse } from './courses';
import { pasteRoster } from './roster';
import { writeCameraFrame } from './scanning';
import { signIn } from './signIn';

const FRAME_SIZE = { width: 1280, height: 720 };

export const getQrCode = (page: Page) => page.getByRole('img', { name: 'QR code for joining' });

/** Signs in, creates a course of three students and starts its first session. */
export async function startAttendance(page: Page): Promise<void> {
  await signIn(page);
  await createCourse(page);
  await openCourse(page);
  await pasteRoster(page, ['101,Mira Tolland', '102,Jonas Okafor', '103,Nell Varrow']);
  await openTab(page, 'Attendance');
  await clickButton(page, 'Start');
  await expect(getQrCode(page)).toBeVisible();
}

async function captureScreen(display: Page) {
  await getQrCode(display).scrollIntoViewIfNeeded();
  return sharp(await display.screenshot()).resize({ ...FRAME_SIZE, fit: 'contain' });
}

/** Returns the link that a phone's own camera app would read from `display`. */
export async function readQrLink(display: Page): Promise<string> {
  const pixels = await (await captureScreen(display)).ensureAlpha().raw().toBuffer();
  const code = decodeQr(new Uint8ClampedArray(pixels), FRAME_SIZE.width, FRAME_SIZE.height);
  if (!code) throw new Error('The screenshot has no readable QR code');
  return code.data;
}

/** From the student's code step, scans a screenshot of `display` with the page's own scanner. */
export async function scanScreen(student: Page, display: Page): Promise<void> {
  const pixels = await (await captureScreen(display)).greyscale().raw().toBuffer();
  await writeCameraFrame({ ...FRAME_SIZE, pixels });
  await clickButton(student, 'Scan the QR code');
}

export async function confirmIdentity(student: Page, number: string, name: string): Promise<void> {
  await enterIdentity(student, number, name);
  await clickButton(student, 'Mark me present');
}

export function expectRecorded(student: Page): Promise<void> {
  return expect(student.getByRole('heading', { name: 'Recorded' })).toBeVisible();
}
