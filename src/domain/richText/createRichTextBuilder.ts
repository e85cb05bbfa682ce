import type { Block, Inline, Paragraph, RichText, TextStyle } from './richText';

const TAB_SPACES = '    ';

function hasSameStyle(first: TextStyle, second: TextStyle): boolean {
  return (
    first.isBold === second.isBold &&
    first.isItalic === second.isItalic &&
    first.isCode === second.isCode &&
    first.script === second.script
  );
}

function isBlank(inline: Inline | undefined): boolean {
  return inline?.kind === 'text' && inline.text.trim() === '';
}

function isBlankLine(block: Block | undefined): boolean {
  return block?.kind === 'paragraph' && block.inlines.length === 0;
}

/** Assembles rich text in its normal form: equal spans merged, and no surplus blank space. */
export function createRichTextBuilder() {
  const blocks: Block[] = [];
  let inlines: Inline[] = [];

  function endParagraph(): boolean {
    while (isBlank(inlines.at(-1))) inlines.pop();
    const last = inlines.at(-1);
    if (!last) return false;
    if (last.kind === 'text') last.text = last.text.trimEnd();
    blocks.push({ kind: 'paragraph', inlines });
    inlines = [];
    return true;
  }

  function addLineBreak(): void {
    if (endParagraph()) return;
    const previous = blocks.at(-1);
    if (previous?.kind === 'paragraph' && !isBlankLine(previous)) {
      blocks.push({ kind: 'paragraph', inlines: [] });
    }
  }

  function addSpan(rawText: string, style: TextStyle): void {
    const last = inlines.at(-1);
    const followsBlock = !last && blocks.at(-1)?.kind !== 'paragraph';
    const text = followsBlock && !style.isCode ? rawText.trimStart() : rawText;
    if (text === '') return;
    if (last?.kind === 'text' && hasSameStyle(last, style)) last.text += text;
    else inlines.push({ kind: 'text', text, ...style });
  }

  function endText(): void {
    if (!endParagraph() && isBlankLine(blocks.at(-1))) blocks.pop();
  }

  function addBlock(block: Exclude<Block, Paragraph>): void {
    endText();
    blocks.push(block);
  }

  return {
    endParagraph,
    addText(text: string, style: TextStyle = {}): void {
      text.split('\n').forEach((line, index) => {
        if (index > 0) addLineBreak();
        addSpan(line.replaceAll('\t', TAB_SPACES), style);
      });
    },
    addBlock,
    addFormula(tex: string, isDisplayed = false): void {
      if (tex === '') return;
      if (isDisplayed) addBlock({ kind: 'display', formula: { kind: 'formula', tex } });
      else inlines.push({ kind: 'formula', tex });
    },
    build(): RichText {
      endText();
      return blocks;
    },
  };
}

export type RichTextBuilder = ReturnType<typeof createRichTextBuilder>;
