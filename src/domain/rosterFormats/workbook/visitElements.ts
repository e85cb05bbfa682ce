import { Parser } from 'htmlparser2';
import { WorkbookError } from './worksheet';

export type Attributes = Partial<Record<string, string>>;

interface ElementVisitor {
  onOpen?(name: string, attributes: Attributes, parentName?: string): void;
  /** `path` holds the names of the open elements, outermost first. */
  onText?(text: string, path: readonly string[]): void;
  onClose?(name: string): void;
}

const MAX_DEPTH = 100;

/** Streams through `markup`. Element names are given without their namespace prefix. */
export function visitElements(markup: string, visitor: ElementVisitor, xmlMode = true): void {
  const path: string[] = [];
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        visitor.onOpen?.(name, attributes, path[path.length - 1]);
        if (path.push(name) > MAX_DEPTH) throw new WorkbookError('unreadable-workbook');
      },
      ontext: text => visitor.onText?.(text, path),
      onclosetag() {
        const name = path.pop();
        if (name) visitor.onClose?.(name);
      },
    },
    { xmlMode },
  );
  parser.end(markup);
}

export function listChildAttributes(xml: string, parentName: string): Attributes[] {
  const children: Attributes[] = [];
  visitElements(xml, {
    onOpen(_name, attributes, parent) {
      if (parent === parentName) children.push(attributes);
    },
  });
  return children;
}
