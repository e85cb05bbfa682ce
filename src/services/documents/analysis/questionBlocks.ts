import type { ItemAnalysis } from '../../../domain/analysis/analyzeVersions';
import { isWeakItem } from '../../../domain/analysis/itemFlags';
import { toPlainText } from '../../../domain/richText/toPlainText';
import { describeFlag, formatStatistic, getItemVerdict } from '../../../i18n/describeItemAnalysis';
import { listDistributionRows } from '../../../i18n/describeItemDistribution';
import { formatPercent, NO_VALUE } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { ReportBlock, ReportCell, ReportTone } from '../report/types';
import { buildColumns, buildTableSection } from './sharedBlocks';

const NO_BREAK_SPACE = '\u00a0';

function getVerdictCell(item: ItemAnalysis, { t }: Locale) {
  const verdict = getItemVerdict(item);
  let tone: ReportTone = verdict === 'good' ? 'good' : 'muted';
  if (isWeakItem(item)) tone = verdict === 'checkKey' ? 'bad' : 'caution';
  return { text: t(`analysis.verdicts.${verdict}`), tone, isBold: isWeakItem(item) };
}

/** As in "A 12%, B (key) 70%, Blank 3%". */
function formatDistribution({ entry, statistics }: ItemAnalysis, locale: Locale): string {
  if (!statistics) return '';
  return listDistributionRows(entry, statistics, locale)
    .map(({ label, ratio }) => `${label} ${formatPercent(ratio, locale.language)}`)
    .map(text => text.replace(/ /g, NO_BREAK_SPACE))
    .join(', ');
}

function buildQuestionRow(item: ItemAnalysis, locale: Locale): ReportCell[] {
  const { questionNumber, entry, statistics } = item;
  const lines = [toPlainText(entry.item.stem), formatDistribution(item, locale)];
  return [
    { text: String(questionNumber), isBold: true },
    lines.filter(Boolean).join('\n'),
    ...(['difficulty', 'discrimination', 'itemRestCorrelation'] as const).map(name =>
      statistics ? formatStatistic(statistics[name], locale.language) : NO_VALUE,
    ),
    getVerdictCell(item, locale),
  ];
}

function buildWeakItemBlocks(item: ItemAnalysis, locale: Locale): ReportBlock[] {
  const { questionNumber, entry, statistics, flags } = item;
  if (!statistics) return [];
  const { t } = locale;
  const title = t('grading.question', { number: questionNumber });
  const bars = listDistributionRows(entry, statistics, locale).map(row => ({
    label: [row.label, toPlainText(row.markup)].filter(Boolean).join(': '),
    ratio: row.ratio,
    valueText: row.valueText,
    caption: row.groupText ?? undefined,
    tone: row.isKey ? ('good' as const) : ('muted' as const),
  }));
  const adviceLines = flags
    .map(flag => describeFlag(flag, entry, t))
    .map(({ finding, advice }) => `• ${finding} ${advice}`);
  const heading = [title, toPlainText(entry.item.stem)].filter(Boolean).join(': ');
  return [
    { kind: 'heading', level: 2, text: heading },
    { kind: 'bars', bars },
    { kind: 'paragraph', text: adviceLines.join('\n'), tone: 'muted' },
  ];
}

/** A table of every item under `heading`, and then each weak item with what to do about it. */
export function buildQuestionBlocks(
  heading: string,
  items: readonly ItemAnalysis[],
  locale: Locale,
): ReportBlock[] {
  const columns = buildColumns(
    locale,
    ['questionNumber', 0.8, 'center'],
    ['questionAndAnswers', 8.6],
    ['difficulty', 1, 'center'],
    ['discrimination', 1, 'center'],
    ['correlation', 1, 'center'],
    ['verdict', 2.4],
  );
  const rows = items.map(item => buildQuestionRow(item, locale));
  const blocks: ReportBlock[] = [
    ...buildTableSection(heading, columns, rows),
    { kind: 'paragraph', text: locale.t('analysis.pdf.itemLegend'), tone: 'muted' },
  ];
  const weakItems = items.filter(isWeakItem);
  if (weakItems.length > 0)
    blocks.push({ kind: 'heading', text: locale.t('analysis.pdf.weakItems') });
  return blocks.concat(weakItems.flatMap(item => buildWeakItemBlocks(item, locale)));
}
