import { parseCategoryPath } from '../categories';
import { BankFormatError, type SourceEntry } from '../sourceEntry';
import {
  createTreeParser,
  findChildElement,
  getTextContent,
  type TreeElement,
} from '../text/elementTree';
import { readMoodleQuestion, skipMoodleQuestion } from './readMoodleQuestion';

const CHUNK_LENGTH = 32 * 1024;
const STRUCTURAL_ELEMENT = /^(question|questiontext|answer|feedback|text)$/;

export function* parseMoodleXml(xml: string): Generator<SourceEntry> {
  const endIndex = xml.lastIndexOf(xml.includes('<quiz') ? '</quiz' : '</question');
  if (endIndex < xml.lastIndexOf('<question')) throw new BankFormatError('truncated');

  const closedQuestions: { element: TreeElement; isMalformed: boolean }[] = [];
  let isMalformed = false;
  const { parser } = createTreeParser(true, (element, lacksEndTag) => {
    isMalformed ||= lacksEndTag && STRUCTURAL_ELEMENT.test(element.name);
    if (element.name !== 'question') return;
    closedQuestions.push({ element, isMalformed });
    isMalformed = false;
  });
  let categoryPath: string[] = [];

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    for (const { element, isMalformed: isSkipped } of closedQuestions.splice(0)) {
      const { type } = element.attributes;
      if (type === 'category') {
        categoryPath = parseCategoryPath(getTextContent(findChildElement(element, 'category')));
      } else if (type === 'description') yield { kind: 'passage' };
      else if (isSkipped) yield skipMoodleQuestion(element, 'malformed');
      else yield readMoodleQuestion(element, categoryPath);
      // Frees the subtree, so that memory does not grow with the file.
      element.children = [];
    }
  }
  // An unclosed CDATA section or comment swallows the rest of the file, end tag included.
  if (parser.startIndex < endIndex) throw new BankFormatError('truncated');
}
