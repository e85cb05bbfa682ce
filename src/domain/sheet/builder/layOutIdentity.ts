import { createRange, sumBy } from '../../common/collections';
import { MAX_STUDENT_NUMBER_LENGTH, normalizeStudentNumber } from '../../course/studentNumber';
import type { Box, BubbleGroup, IdentityRegions } from '../layout';
import { createBox, createBubble, MIN_BUBBLE_PITCH, NUMBER_CELL_HEIGHT } from './dimensions';

const DIGITS = [...'0123456789'];
const COLUMN_PITCH = 6;
const MAX_GRID_WIDTH = 112;
const MAX_ROW_COUNT = 19;
/** A longer alphabet wraps into further columns under the same handwritten cell. */
const MAX_UNWRAPPED_ROW_COUNT = 13;
const WRAPPED_COLUMN_GAP = 2.6;
const GRID_PADDING = 0.9;
const FIELD_GAP = 6;
const NAME_BOX_HEIGHT = 13;
const SIGNATURE_BOX_HEIGHT = 11;
const BOOKLET_PITCH = 7.5;
const BOOKLET_PADDING = 2.5;

interface IdentitySection extends IdentityRegions {
  groups: BubbleGroup[];
}

function listSymbols(characters: string[]): string[] {
  return [...new Set(characters)].filter(character => !DIGITS.includes(character)).sort();
}

/** Returns the characters to offer at each index of the student number. */
function listAlphabets(studentNumbers: readonly string[]): string[][] {
  const numbers = studentNumbers.map(number => [...normalizeStudentNumber(number)]);
  const length = Math.max(0, ...numbers.map(number => number.length)) || MAX_STUDENT_NUMBER_LENGTH;
  return createRange(length).map(index => [
    ...DIGITS,
    ...listSymbols(numbers.flatMap(number => number[index] ?? [])),
  ]);
}

function measureGridWidth(alphabets: string[][], rowCount: number): number {
  return sumBy(alphabets, alphabet => {
    const columnCount = Math.ceil(alphabet.length / rowCount);
    return columnCount > 1 ? columnCount * MIN_BUBBLE_PITCH + WRAPPED_COLUMN_GAP : COLUMN_PITCH;
  });
}

function chooseRowCount(alphabets: string[][]): number | undefined {
  const longestAlphabet = Math.max(...alphabets.map(alphabet => alphabet.length));
  const minRowCount = longestAlphabet <= MAX_UNWRAPPED_ROW_COUNT ? longestAlphabet : DIGITS.length;
  return createRange(MAX_ROW_COUNT - minRowCount + 1, minRowCount).find(
    rowCount => measureGridWidth(alphabets, rowCount) <= MAX_GRID_WIDTH,
  );
}

function createDigitGroups(alphabets: string[][], rowCount: number, grid: Box): BubbleGroup[] {
  const bubblesTop = grid.y + NUMBER_CELL_HEIGHT + GRID_PADDING;
  return alphabets.map((alphabet, index) => {
    const left = grid.x + measureGridWidth(alphabets.slice(0, index), rowCount);
    const width = measureGridWidth([alphabet], rowCount);
    const bubblesLeft =
      left + (width - Math.ceil(alphabet.length / rowCount) * MIN_BUBBLE_PITCH) / 2;
    return {
      id: `d${index + 1}`,
      kind: 'digit',
      index,
      bubbles: alphabet.map((character, bubbleIndex) =>
        createBubble(
          character,
          bubblesLeft + (Math.floor(bubbleIndex / rowCount) + 0.5) * MIN_BUBBLE_PITCH,
          bubblesTop + ((bubbleIndex % rowCount) + 0.5) * MIN_BUBBLE_PITCH,
        ),
      ),
      area: createBox(left, grid.y, width, grid.height),
    };
  });
}

function createBookletGroup(letters: readonly string[], left: number, top: number): BubbleGroup {
  const width = letters.length * BOOKLET_PITCH + 2 * BOOKLET_PADDING;
  return {
    id: 'booklet',
    kind: 'booklet',
    index: 0,
    bubbles: letters.map((letter, index) =>
      createBubble(
        letter,
        left + BOOKLET_PADDING + (index + 0.5) * BOOKLET_PITCH,
        top + SIGNATURE_BOX_HEIGHT / 2,
      ),
    ),
    area: createBox(left, top, width, SIGNATURE_BOX_HEIGHT),
  };
}

/** Lays out the top of `content`. Returns null when `studentNumbers` need too many bubbles. */
export function layOutIdentity(
  content: Box,
  studentNumbers: readonly string[],
  bookletLetters: readonly string[],
): IdentitySection | null {
  const alphabets = listAlphabets(studentNumbers);
  const rowCount = chooseRowCount(alphabets);
  if (rowCount === undefined) return null;

  const gridWidth = measureGridWidth(alphabets, rowCount);
  const gridHeight = NUMBER_CELL_HEIGHT + 2 * GRID_PADDING + rowCount * MIN_BUBBLE_PITCH;
  const gridLeft = content.x + content.width - gridWidth;
  const numberGrid = createBox(gridLeft, content.y, gridWidth, gridHeight);
  const digitGroups = createDigitGroups(alphabets, rowCount, numberGrid);

  const fieldWidth = content.width - gridWidth - FIELD_GAP;
  const secondRowTop = content.y + NAME_BOX_HEIGHT + FIELD_GAP;
  const bookletGroup =
    bookletLetters.length > 1 ? createBookletGroup(bookletLetters, content.x, secondRowTop) : null;
  const signatureIndent = bookletGroup ? bookletGroup.area.width + FIELD_GAP / 2 : 0;
  return {
    nameBox: createBox(content.x, content.y, fieldWidth, NAME_BOX_HEIGHT),
    signatureBox: createBox(
      content.x + signatureIndent,
      secondRowTop,
      fieldWidth - signatureIndent,
      SIGNATURE_BOX_HEIGHT,
    ),
    numberGrid,
    bookletBox: bookletGroup?.area ?? null,
    groups: bookletGroup ? [...digitGroups, bookletGroup] : digitGroups,
  };
}
