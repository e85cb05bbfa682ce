import { sumPoints } from '../../../domain/exam/items';
import type { BookletLetter } from '../../../domain/exam/records';
import {
  describePoints,
  describeVersion,
  getStandardInstructions,
} from '../../../i18n/describeExam';
import { formatDay } from '../../../i18n/formatDates';
import type { TextStyle } from '../pdf/types';
import { type Box, createSpacer, createTextBox, joinBoxes, stackBoxes } from './box';
import { layOutRichText } from './layOutRichText';
import { createTextFrame, type PaperContext } from './paperContext';

// Lengths in this file are multiples of the small font size, so that large print scales them too.

function createRule(width: number, lineWidth: number): Box {
  return {
    width,
    ascent: 0,
    descent: lineWidth,
    draw: (canvas, x, y) => canvas.drawLine({ x, y }, { x: x + width, y }, { lineWidth }),
  };
}

function createBookletBadge({ metrics, t }: PaperContext, letter: BookletLetter): Box {
  const unit = metrics.smallFontSize;
  const side = unit * 7.5;
  return {
    width: side,
    ascent: 0,
    descent: side,
    draw(canvas, x, y) {
      canvas.drawRectangle(
        { x, y, width: side, height: side },
        { lineWidth: 1.6, cornerRadius: 6 },
      );
      const centered = { x: x + side / 2, align: 'center', face: 'bold' } as const;
      canvas.drawText(t('paper.booklet'), { ...centered, y: y + unit * 1.8, size: unit });
      canvas.drawText(letter, { ...centered, y: y + unit * 6.3, size: unit * 4.8 });
    },
  };
}

function layOutTitle(paper: PaperContext, width: number): Box {
  const { pdf, metrics, course, exam, generation, settings, institution, t, language } = paper;
  const unit = metrics.smallFontSize;
  const layOutLines = (text: string, style: TextStyle) =>
    pdf.wrapText(text, style, width - unit).map(line => createTextBox(pdf, line, style));
  const facts = [
    formatDay(exam.date, language),
    ...(settings.durationMinutes ? [t('paper.minutes', { count: settings.durationMinutes })] : []),
    t('questions.count', { count: generation.items.length }),
    describePoints(sumPoints(generation.items), t, language),
  ];
  const unbreakableFacts = facts.map(fact => fact.replace(/ /g, '\u00a0'));
  const title = stackBoxes([
    createSpacer(0),
    ...(institution ? layOutLines(institution, { size: unit * 1.2, face: 'bold' }) : []),
    ...layOutLines(`${course.code} ${course.name} · ${course.term}`, { size: unit * 1.2 }),
    ...layOutLines(exam.name, { size: unit * 2.2, face: 'bold' }),
    ...layOutLines(unbreakableFacts.join(' · '), { size: unit * 1.1 }),
    ...layOutLines(t('paper.versionCheck', { version: describeVersion(generation, t) }), {
      size: unit * 1.1,
      face: 'bold',
    }),
  ]);
  return { ...title, width };
}

function layOutStudentFields({ pdf, metrics, t }: PaperContext): Box {
  const layOutField = (text: string, widthShare: number) => {
    const label = createTextBox(pdf, text, { size: metrics.smallFontSize });
    return joinBoxes([label, createRule(metrics.contentWidth * widthShare - label.width, 0.4)]);
  };
  return joinBoxes([
    layOutField(`${t('paper.studentName')}  `, 0.55),
    layOutField(`    ${t('paper.studentNumber')}  `, 0.45),
  ]);
}

async function layOutInstructions(paper: PaperContext): Promise<Box[]> {
  const { assets, metrics, settings, generation, penaltyDivisor, t } = paper;
  const paragraphs = [
    settings.instructions ?? getStandardInstructions(t, generation.booklets.length),
    penaltyDivisor ? t('paper.penalty', { count: penaltyDivisor }) : '',
  ].filter(paragraph => paragraph !== '');
  if (paragraphs.length === 0) return [];
  const frame = {
    ...createTextFrame(paper, metrics.contentWidth),
    fontSize: (metrics.fontSize + metrics.smallFontSize) / 2,
  };
  const lines = layOutRichText(frame, await assets.loadText(paragraphs.join('\n')));
  return [...lines, createSpacer(metrics.smallFontSize)];
}

/** Returns a function that gives the lines above a booklet's first question. */
export async function layOutHeading(paper: PaperContext) {
  const { contentWidth, smallFontSize: unit } = paper.metrics;
  const instructionLines = await layOutInstructions(paper);
  return (letter: BookletLetter): Box[] => {
    const badge = createBookletBadge(paper, letter);
    return [
      joinBoxes([layOutTitle(paper, contentWidth - badge.width), badge]),
      createSpacer(unit * 2),
      layOutStudentFields(paper),
      createSpacer(unit),
      ...instructionLines,
      createRule(contentWidth, 1),
    ];
  };
}
