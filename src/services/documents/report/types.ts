import type { HistogramBin } from '../../../domain/analysis/descriptiveStatistics';

export type ReportTone = 'good' | 'bad' | 'caution' | 'muted';

export interface ReportColumn {
  header: string;
  /** The column's share of the table's width, relative to the other columns. Defaults to 1. */
  weight?: number;
  align?: 'left' | 'center' | 'right';
}

export type ReportCell = string | { text: string; isBold?: boolean; tone?: ReportTone };

export interface ReportBar {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  valueText: string;
  /** Small text after the value. */
  caption?: string;
  tone?: ReportTone;
  /** Draws a tick, for a target or the class's figure. From 0 to 1. */
  markerRatio?: number;
}

export interface ReportFigure {
  value: string;
  suffix?: string;
  label: string;
  /** Sets a value that is words in smaller type. */
  isPhrase?: boolean;
}

export interface ReportTitle {
  title: string;
  subtitle?: string;
}

export type ReportBlock =
  /** Stays on the same page as the start of the next block. `level` defaults to 1. */
  | { kind: 'heading'; text: string; level?: 1 | 2 }
  | { kind: 'paragraph'; text: string; tone?: ReportTone }
  /** One row of up to six tiles. */
  | { kind: 'figures'; figures: ReportFigure[] }
  /** Cells wrap, and the header repeats on every page. */
  | { kind: 'table'; columns: ReportColumn[]; rows: ReportCell[][] }
  | { kind: 'bars'; bars: ReportBar[] }
  | { kind: 'histogram'; bins: readonly HistogramBin[] }
  | { kind: 'pageBreak' };

export interface Report extends ReportTitle {
  orientation?: 'portrait' | 'landscape';
  blocks: ReportBlock[];
}
