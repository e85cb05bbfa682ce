import { Parser } from 'htmlparser2';
import { BankFormatError } from '../sourceEntry';

const MAX_NESTING_DEPTH = 200;

export interface TreeElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: TreeNode[];
}

export type TreeNode = TreeElement | string;

/**
 * Builds a tree from XML or HTML that is written to `parser` in chunks. It expands no custom
 * entity, and throws as soon as the nesting exceeds MAX_NESTING_DEPTH.
 */
export function createTreeParser(
  xmlMode: boolean,
  onClose?: (element: TreeElement, lacksEndTag: boolean) => void,
) {
  const root: TreeElement = { name: '', attributes: {}, children: [] };
  const openElements = [root];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (openElements.length > MAX_NESTING_DEPTH) throw new BankFormatError('too-deep');
        const element = { name, attributes, children: [] };
        openElements[openElements.length - 1].children.push(element);
        openElements.push(element);
      },
      ontext: text => void openElements[openElements.length - 1].children.push(text),
      onclosetag(_, isImplied) {
        const element = openElements.length > 1 && openElements.pop();
        if (element) onClose?.(element, isImplied && element.children.length > 0);
      },
    },
    { xmlMode },
  );
  return { root, parser };
}

export function listChildElements(parent: TreeElement | undefined, name?: string): TreeElement[] {
  return (parent?.children ?? []).filter(
    (child): child is TreeElement => typeof child !== 'string' && (!name || child.name === name),
  );
}

export function findChildElement(parent: TreeElement | undefined, name: string) {
  return listChildElements(parent, name).at(0);
}

export function getTextContent(node: TreeNode | undefined): string {
  return typeof node === 'object' ? node.children.map(getTextContent).join('') : (node ?? '');
}
