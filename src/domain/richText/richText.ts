export interface TextStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  script?: 'sub' | 'sup';
}

interface TextSpan extends TextStyle {
  kind: 'text';
  /** Holds no line break or tab. */
  text: string;
}

export interface FormulaSource {
  kind: 'formula';
  tex: string;
}

export interface Picture {
  kind: 'picture';
  fileId: string;
  /** The preferred display size, at 96 units to the inch. */
  width: number;
  height: number;
  description: string;
}

export type Inline = TextSpan | FormulaSource;

/** One line of markup. A blank line has no inlines. */
export interface Paragraph {
  kind: 'paragraph';
  inlines: Inline[];
}

export type Block = Paragraph | { kind: 'display'; formula: FormulaSource } | Picture;

/** Parsed markup. */
export type RichText = Block[];
