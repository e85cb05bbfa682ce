import { sumBy } from '../common/collections';
import type { WordCount } from './aggregateAnswers';

export const MAX_CLOUD_WORD_COUNT = 60;
const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 64;
const MAX_WORD_WIDTH = 520;
const LINE_HEIGHT_EM = 1.12;
const WORD_GAP = 12;
/** The distance between two turns of the spiral, and between two candidate positions on it. */
const SPIRAL_STEP = 12;

/** Upper bounds on the advance widths of the heading font, in em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlı'.,:;! ]/, 0.31],
  [/[frt1()-]/, 0.43],
  [/[mw]/, 0.95],
  [/[acçeksşuühnvxyz]/, 0.62],
  [/[ -\u052f]/, 0.7],
];
/** CJK characters and emoji. */
const WIDE_CHARACTER_WIDTH = 1.25;

/** `x` and `y` are the centre. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface PlacedWord extends WordCount, Box {
  fontSize: number;
}

interface CloudLayout {
  words: PlacedWord[];
  bounds: { left: number; top: number; width: number; height: number };
}

function estimateWidthEm(text: string): number {
  return sumBy(
    [...text],
    character =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE_CHARACTER_WIDTH,
  );
}

function sizeWord(word: WordCount, minCount: number, maxCount: number): PlacedWord {
  const weight = maxCount === minCount ? 0.4 : (word.count - minCount) / (maxCount - minCount);
  const widthEm = estimateWidthEm(word.text);
  const fontSize = Math.min(
    MIN_FONT_SIZE + (MAX_FONT_SIZE - MIN_FONT_SIZE) * weight ** 0.75,
    MAX_WORD_WIDTH / widthEm,
  );
  const width = widthEm * fontSize + WORD_GAP;
  return { ...word, fontSize, width, height: fontSize * LINE_HEIGHT_EM, x: 0, y: 0 };
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.y - second.y) < first.height + second.height &&
    2 * Math.abs(first.x - second.x) < first.width + second.width
  );
}

/** Moves `word` along a spiral from the centre until it overlaps none of `placedWords`. */
function placeWord(word: PlacedWord, placedWords: readonly Box[], aspectRatio: number): PlacedWord {
  const candidate = { ...word };
  const findCollision = () => placedWords.find(placed => areOverlapping(placed, candidate));
  // Each word starts in another direction, so that the cloud grows evenly.
  const startAngle = 2.4 * placedWords.length;
  let angle = 0;
  let collidingWord = findCollision();
  while (collidingWord) {
    angle += Math.min(1, (2 * Math.PI) / angle);
    const radius = (SPIRAL_STEP * angle) / (2 * Math.PI);
    candidate.x = radius * Math.cos(startAngle + angle);
    candidate.y = (radius * Math.sin(startAngle + angle)) / aspectRatio;
    if (!areOverlapping(collidingWord, candidate)) collidingWord = findCollision();
  }
  return candidate;
}

/** `wordCounts` are not empty, and most frequent first. `aspectRatio` is width over height. */
export function layOutCloud(wordCounts: readonly WordCount[], aspectRatio: number): CloudLayout {
  const shownWords = wordCounts.slice(0, MAX_CLOUD_WORD_COUNT);
  const [maxCount, minCount] = [shownWords[0].count, shownWords[shownWords.length - 1].count];
  const words: PlacedWord[] = [];
  for (const word of shownWords) {
    words.push(placeWord(sizeWord(word, minCount, maxCount), words, aspectRatio));
  }
  const left = Math.min(...words.map(({ x, width }) => x - width / 2));
  const right = Math.max(...words.map(({ x, width }) => x + width / 2));
  const top = Math.min(...words.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...words.map(({ y, height }) => y + height / 2));
  return { words, bounds: { left, top, width: right - left, height: bottom - top } };
}
