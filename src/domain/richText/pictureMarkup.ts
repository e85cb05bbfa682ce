import { PICTURE } from './markupSyntax';
import type { Picture } from './richText';

const PICTURES = new RegExp(PICTURE, 'g');

/** Parses a match of the PICTURE pattern. */
export function parsePicture(source: string): Picture {
  const [description, reference] = source.slice(2, -1).split('](picture:');
  const [fileId, size] = reference.split(' ');
  const [width, height] = size.split('x').map(Number);
  return { kind: 'picture', fileId, width, height, description };
}

export function formatPicture({ fileId, width, height, description }: Omit<Picture, 'kind'>) {
  const safeDescription = description.replace(/[\s[\]\\$`]+/g, ' ').trim();
  return `![${safeDescription}](picture:${fileId} ${width}x${height})`;
}

export function listPictures(markup: string): Picture[] {
  return (markup.match(PICTURES) ?? []).map(parsePicture);
}

export function replacePictures(markup: string, getReplacement: (picture: Picture) => string) {
  return markup.replace(PICTURES, source => getReplacement(parsePicture(source)));
}
