import { normalizeStudentNumber } from '../course/studentNumber';
import type { Bubble, SheetPage } from './layout';

/** The bubbles of `page` that spell `studentNumber` from the first column, and `booklet`. */
export function listIdentityBubbles(
  page: SheetPage,
  studentNumber: string,
  booklet: string | null,
): Bubble[] {
  const characters = [...normalizeStudentNumber(studentNumber)];
  return page.groups.flatMap(({ kind, index, bubbles }) => {
    if (kind === 'answer') return [];
    const value = kind === 'digit' ? characters[index] : booklet;
    return bubbles.filter(bubble => bubble.value === value);
  });
}
