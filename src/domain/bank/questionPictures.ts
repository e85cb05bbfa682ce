import type { ImageSize } from '../image/greyImage';
import { limitSize } from '../image/picture';
import { listPictures, replacePictures } from '../richText/pictureMarkup';
import type { Picture } from '../richText/richText';
import type { QuestionContent } from './records';

/** About the text width of an A4 page. */
export const MAX_DISPLAY_SIZE = 640;
const DEFAULT_DISPLAY_SIZE = 360;

type QuestionText = Pick<QuestionContent, 'stem' | 'options'>;

/** The distinct file ids of the pictures in `questions`. */
export function listPictureIds(questions: readonly QuestionText[]): string[] {
  const markups = questions.flatMap(({ stem, options }) => [stem, ...options]);
  return [...new Set(markups.flatMap(listPictures).map(picture => picture.fileId))];
}

export function replaceQuestionPictures<Content extends QuestionText>(
  question: Content,
  getReplacement: (picture: Picture) => string,
): Content {
  return {
    ...question,
    stem: replacePictures(question.stem, getReplacement),
    options: question.options.map(option => replacePictures(option, getReplacement)),
  };
}

/** Follows the `requested` width and height, and derives a missing one from the picture's shape. */
export function getDisplaySize(
  pixelSize: ImageSize,
  requested: Partial<ImageSize> = {},
): ImageSize {
  const aspectRatio = pixelSize.width / pixelSize.height;
  const width = requested.width ?? (requested.height ?? 0) * aspectRatio;
  if (!(width > 0 && Number.isFinite(width))) return limitSize(pixelSize, DEFAULT_DISPLAY_SIZE);
  return limitSize({ width, height: requested.height ?? width / aspectRatio }, MAX_DISPLAY_SIZE);
}
