import { listPictures, replacePictures } from '../richText/pictureMarkup';
import type { Picture } from '../richText/richText';
import type { QuestionContent } from './records';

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
