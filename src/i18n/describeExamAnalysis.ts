import type { ExamAnalysis } from '../domain/analysis/analyzeExam';
import type { VersionAnalysis } from '../domain/analysis/analyzeVersions';
import { toDecimal } from '../domain/common/points';
import type { Figure } from './describeItemAnalysis';
import { formatFixed, formatMeanPoints, formatPoints } from './formatNumbers';
import type { Locale } from './types';

export function describeReliability({ reliability }: VersionAnalysis, locale: Locale): Figure {
  const { t, language } = locale;
  if (!reliability.ok) {
    const note = t(`analysis.causes.${reliability.cause}`);
    return { label: t('analysis.kr20'), value: t('analysis.notComputable'), note, isPhrase: true };
  }
  const { kr20, rating } = reliability.value;
  return {
    label: `${t('analysis.kr20')} · ${t(`analysis.reliability.${rating}.label`)}`,
    value: formatFixed(kr20, language),
    note: t(`analysis.reliability.${rating}.note`),
  };
}

/** Names `version` by its booklets, and by its generation when `versions` span several. */
export function getVersionLabel(
  version: VersionAnalysis,
  versions: readonly VersionAnalysis[],
  { t }: Locale,
): string {
  const letters = [...new Set(version.booklets.map(booklet => booklet.letter))].sort();
  const booklets = t('analysis.booklets', { count: letters.length, letters: letters.join(', ') });
  const { generationNumber } = version.booklets[0];
  return versions.every(other => other.booklets[0].generationNumber === generationNumber)
    ? booklets
    : `${t('grading.version', { number: generationNumber })} · ${booklets}`;
}

export function listHeadlineFigures(analysis: ExamAnalysis, { t, language }: Locale): Figure[] {
  const { ranked, summary, maxPoints } = analysis;
  if (!summary) return [];
  return [
    { label: t('analysis.students', { count: ranked.length }), value: String(ranked.length) },
    {
      label: t('results.average'),
      suffix: toDecimal(maxPoints) === 100 ? undefined : `/${formatPoints(maxPoints, language)}`,
      value: formatMeanPoints(summary.mean, language),
    },
  ];
}

export function listSpreadFigures({ summary }: ExamAnalysis, { t, language }: Locale): Figure[] {
  if (!summary) return [];
  return [
    { label: t('analysis.figures.median'), value: formatMeanPoints(summary.median, language) },
    {
      label: t('analysis.figures.standardDeviation'),
      value: formatMeanPoints(summary.standardDeviation, language),
    },
    { label: t('analysis.figures.lowest'), value: formatPoints(summary.min, language) },
    { label: t('analysis.figures.highest'), value: formatPoints(summary.max, language) },
  ];
}

export function listReliabilityFigures(version: VersionAnalysis, locale: Locale): Figure[] {
  const { t, language } = locale;
  const { reliability } = version;
  const standardError = reliability.ok
    ? {
        value: formatFixed(reliability.value.standardError, language, 1),
        note: t('analysis.figures.standardErrorNote'),
      }
    : { value: t('analysis.notComputable'), note: t('analysis.figures.needsReliability') };
  return [
    { ...describeReliability(version, locale), label: t('analysis.figures.reliability') },
    { ...standardError, label: t('analysis.figures.standardError') },
  ];
}

/** Empty when everyone had the same booklet. */
export function listBookletFigures({ bookletMeans }: ExamAnalysis, locale: Locale): Figure[] {
  if (bookletMeans.length < 2) return [];
  const { t, language } = locale;
  return bookletMeans.map(({ letter, studentCount, meanPoints }) => ({
    label: t('analysis.figures.bookletMean', { letter }),
    value: formatMeanPoints(meanPoints, language),
    note: t('analysis.studentCount', { count: studentCount }),
  }));
}

export function getHistogramCaption({ ranked, maxPoints }: ExamAnalysis, locale: Locale): string {
  const { t, language } = locale;
  const caption = t('analysis.histogramCaption');
  return ranked.every(({ score }) => score.maxPoints === maxPoints)
    ? caption
    : `${caption} ${t('analysis.mixedTotals', { total: formatPoints(maxPoints, language) })}`;
}
