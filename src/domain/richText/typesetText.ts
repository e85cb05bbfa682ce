import * as z from 'zod';

export const PATH_UNITS_PER_EM = 1000;

const textSpanSchema = z.object({
  kind: z.literal('text'),
  text: z.string(),
  isBold: z.boolean().optional(),
  isItalic: z.boolean().optional(),
  isCode: z.boolean().optional(),
  script: z.enum(['sub', 'sup']).optional(),
  /** Set when `text` is the source of a formula that could not be typeset. */
  formulaError: z.string().optional(),
});

const formulaSchema = z.object({
  kind: z.literal('formula'),
  /** The formula as plain text, for screen readers. */
  label: z.string(),
  /** In em. `height` is measured up from the baseline and `depth` down from it. */
  width: z.number(),
  height: z.number(),
  depth: z.number(),
  /**
   * SVG path data to fill by the non-zero rule, in PATH_UNITS_PER_EM, with y downwards from the
   * left end of the baseline. Each glyph is one absolute M and then relative m, l, q and z.
   */
  path: z.string().regex(/^[Mmlqz\d -]*$/),
});

const inlineSchema = z.discriminatedUnion('kind', [textSpanSchema, formulaSchema]);

/** Rich text that can be drawn with no TeX engine. */
export const typesetTextSchema = z.array(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('paragraph'), inlines: z.array(inlineSchema) }),
    z.object({ kind: z.literal('display'), formula: formulaSchema }),
    z.object({
      kind: z.literal('picture'),
      fileId: z.string(),
      width: z.number().positive(),
      height: z.number().positive(),
      description: z.string(),
    }),
  ]),
);

export type TypesetText = z.infer<typeof typesetTextSchema>;
export type TypesetBlock = TypesetText[number];
export type TypesetInline = z.infer<typeof inlineSchema>;
export type TypesetSpan = z.infer<typeof textSpanSchema>;
export type TypesetFormula = z.infer<typeof formulaSchema>;

export function listBrokenFormulas(text: TypesetText): TypesetSpan[] {
  return text
    .flatMap(block => (block.kind === 'paragraph' ? block.inlines : []))
    .filter((inline): inline is TypesetSpan => 'formulaError' in inline);
}
