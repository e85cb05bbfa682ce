import { parseCategoryPath } from '../categories';
import { BankFormatError, type SourceEntry } from '../sourceEntry';
import {
  createTreeParser,
  findChildElement,
  getTextContent,
  type TreeElement,
} from '../text/elementTree';
import { readMoodleQuestion } from './readMoodleQuestion';

const CHUNK_LENGTH = 32 * 1024;

export function* parseMoodleXml(xml: string): Generator<SourceEntry> {
  if (xml.lastIndexOf('</quiz') < xml.lastIndexOf('<question')) {
    throw new BankFormatError('truncated');
  }
  const closedQuestions: TreeElement[] = [];
  const { parser } = createTreeParser(true, element => {
    if (element.name === 'question') closedQuestions.push(element);
  });
  let categoryPath: string[] = [];

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    for (const element of closedQuestions.splice(0)) {
      const { type } = element.attributes;
      if (type === 'category') {
        categoryPath = parseCategoryPath(getTextContent(findChildElement(element, 'category')));
      } else if (type === 'description') yield { kind: 'passage' };
      else yield readMoodleQuestion(element, categoryPath);
      // Frees the subtree, so that memory does not grow with the file.
      element.children = [];
    }
  }
  // An unclosed CDATA section or comment swallows the rest of the file, end tag included.
  if (parser.startIndex < xml.lastIndexOf('</quiz')) throw new BankFormatError('truncated');
}
