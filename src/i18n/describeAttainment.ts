import type { Attainment } from '../domain/accreditation/attainment';
import type { AttainmentTarget } from '../domain/accreditation/attainmentTarget';
import {
  type AccreditationGap,
  summarizeAttainments,
} from '../domain/accreditation/courseAccreditation';
import type { ItemTally } from '../domain/accreditation/tallyOutcomePoints';
import { formatPercent, formatRatio, NO_VALUE } from './formatNumbers';
import type { Locale } from './types';

/** The values for the `students` and `score` placeholders of a message. */
export function formatTarget(target: AttainmentTarget, { language }: Locale) {
  return {
    students: formatPercent(target.studentPercent / 100, language),
    score: formatPercent(target.scorePercent / 100, language),
  };
}

export function listSummaryFigures(attainments: readonly Attainment[], locale: Locale) {
  const { t } = locale;
  const { metCount, meanRatio } = summarizeAttainments(attainments);
  return [
    {
      value:
        meanRatio === null
          ? NO_VALUE
          : t('accreditation.figures.fraction', { part: metCount, total: attainments.length }),
      label: t('accreditation.figures.met'),
    },
    { value: formatRatio(meanRatio, locale.language), label: t('accreditation.figures.mean') },
  ];
}

export function describeReach(attainment: Attainment, locale: Locale): string {
  const { studentCount, reachedRatio } = attainment;
  return locale.t('accreditation.reach', {
    count: studentCount,
    share: formatRatio(reachedRatio, locale.language),
  });
}

/** Names the exam, with the version and booklet where the question numbers depend on them. */
export function describeItemSource(tally: ItemTally, { t }: Locale): string {
  const { exam, generationNumber, booklet } = tally;
  const parts = [exam.name];
  if (generationNumber !== null)
    parts.push(t('accreditation.version', { number: generationNumber }));
  if (booklet !== null) parts.push(t('accreditation.booklet', { letter: booklet }));
  return parts.join(' · ');
}

export function describeGap(gap: AccreditationGap, { t }: Locale): string {
  if ('codes' in gap) return t(`accreditation.gaps.${gap.kind}`, { codes: gap.codes.join(', ') });
  if (gap.kind === 'untaggedQuestions') {
    return t('accreditation.gaps.untaggedQuestions', { count: gap.count });
  }
  return t('accreditation.gaps.incompleteResults', { count: gap.count, exam: gap.exam.name });
}
