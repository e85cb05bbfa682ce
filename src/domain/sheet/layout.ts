import type { BookletLetter } from '../exam/records';
import type { PaperSize } from '../settings/records';

/** Lengths on a page are millimetres from its top left corner; in an image they are pixels. */
export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface Box extends Point {
  width: number;
  height: number;
}

export interface Marker extends Point {
  /** The outer diameter. */
  size: number;
}

export interface Bubble extends Point {
  /** An option letter, T or F, a booklet letter, or a character of the student number. */
  value: string;
  radius: number;
}

/** Bubbles of which a student marks one. */
export interface BubbleGroup {
  id: string;
  kind: 'answer' | 'digit' | 'booklet';
  /** The printed question index, or the character index in the student number. */
  index: number;
  bubbles: Bubble[];
  /** Encloses the bubbles and their question number or handwritten character. */
  area: Box;
}

interface QuestionArea {
  questionIndex: number;
  area: Box;
}

/** The fields that every page repeats, so that pages can be scanned in any order. */
export interface IdentityRegions {
  nameBox: Box;
  signatureBox: Box;
  numberGrid: Box;
  /** Null when the exam has one booklet. */
  bookletBox: Box | null;
}

export interface SheetPage extends IdentityRegions {
  groups: BubbleGroup[];
  writeInBoxes: QuestionArea[];
  /** Rows between bubble rows that refer the student to a write-in box. */
  writeInReferences: QuestionArea[];
}

/** Truncated hashes, which are printed in the sheet code. */
export interface SheetTags {
  examTag: number;
  generationTag: number;
  layoutTag: number;
}

/** Holds every position explicitly, so that a stored layout does not depend on its builder. */
export interface SheetLayout extends SheetTags {
  /** Derived from the content: devices that build the same layout write the same record. */
  id: string;
  formatVersion: number;
  examId: string;
  generationId: string;
  paperSize: PaperSize;
  width: number;
  height: number;
  /** Top left, top right, bottom right, bottom left. */
  markers: Marker[];
  questionCount: number;
  bookletLetters: BookletLetter[];
  pages: SheetPage[];
}

export const MARKER_SIZE = 12;
/** A marker is a black disc in a white ring in a black ring. Radii are fractions of the outer one. */
export const MARKER_CORE_RATIO = 0.44;
export const MARKER_GAP_RATIO = 0.73;

/** The discs that make up `marker`, in painting order. */
export function listMarkerDiscs({ x, y, size }: Marker) {
  return [1, MARKER_GAP_RATIO, MARKER_CORE_RATIO].map(ratio => ({
    x,
    y,
    radius: (size / 2) * ratio,
    isBlack: ratio !== MARKER_GAP_RATIO,
  }));
}

/** The areas to mask so that a page does not identify its student. */
export function listIdentityAreas(page: SheetPage): Box[] {
  return [page.nameBox, page.signatureBox, page.numberGrid];
}
