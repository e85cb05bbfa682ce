import type { BookletLetter } from '../exam/records';
import type { AnswerKeyEntry } from '../grading/answerKey';
import type { GradedExam, GradedResult } from '../grading/gradeExam';

export interface VersionBooklet {
  generationNumber: number;
  letter: BookletLetter;
  entries: AnswerKeyEntry[];
}

/** The booklets that hold one set of items, in whatever order, and the results written on them. */
export interface ExamVersion {
  /** The newest generation comes first. The first booklet numbers the version's questions. */
  booklets: VersionBooklet[];
  results: GradedResult[];
}

/** Splits complete `results` by their set of items. Versions that nobody sat are omitted. */
export function splitIntoVersions(
  { generations, answerKeysByGenerationId }: GradedExam,
  results: readonly GradedResult[],
): ExamVersion[] {
  const usedGenerationIds = new Set(results.map(({ result }) => result.generationId));
  const usedGenerations = generations
    .filter(generation => usedGenerationIds.has(generation.id))
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);

  const versionsByItemSet = new Map<string, ExamVersion>();
  const versionsByBooklet = new Map<string, ExamVersion>();
  for (const { id, sequenceNumber } of usedGenerations) {
    answerKeysByGenerationId.get(id)?.entriesByBooklet.forEach((entries, letter) => {
      const itemSet = JSON.stringify(entries.map(({ item }) => item.id).sort());
      const version = versionsByItemSet.get(itemSet) ?? { booklets: [], results: [] };
      version.booklets.push({ generationNumber: sequenceNumber, letter, entries });
      versionsByItemSet.set(itemSet, version);
      versionsByBooklet.set(`${id}:${letter}`, version);
    });
  }
  for (const graded of results) {
    const { generationId, booklet } = graded.result;
    versionsByBooklet.get(`${generationId}:${booklet}`)?.results.push(graded);
  }
  return [...versionsByItemSet.values()].filter(version => version.results.length > 0);
}

/** An item that is voided or credited to everyone says nothing about the students. */
export function isMeasured(entry: AnswerKeyEntry): boolean {
  return !entry.isVoided && !entry.isCreditedToAll;
}
