import { formatPicture, replacePictures } from '../richText/pictureMarkup';
import type { Picture } from '../richText/richText';

// A text field shows a short alias instead of each picture's long markup.
const ALIASES = /\[▣(\d+)\]/g;

export function getPictureAlias(pictureIndex: number): string {
  return `[▣${pictureIndex + 1}]`;
}

/** Replaces the pictures in `markups` with aliases, which are indexes into the returned list. */
export function extractPictures(markups: readonly string[]) {
  const pictures: Picture[] = [];
  const texts = markups.map(markup =>
    replacePictures(markup, picture => getPictureAlias(pictures.push(picture) - 1)),
  );
  return { texts, pictures };
}

export function expandPictureAliases(text: string, pictures: readonly Picture[]): string {
  return text.replace(ALIASES, (alias, number) => {
    const picture = pictures[Number(number) - 1];
    return picture ? formatPicture(picture) : alias;
  });
}
