import { indexBy } from '../common/collections';
import type { Points } from '../common/points';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { BookletLetter, Exam, ExamGeneration, ExamItem } from '../exam/records';
import type { GradedExam, GradedResult } from '../grading/gradeExam';
import { isScoreComplete } from '../grading/scoreResult';

export interface PointTally {
  earnedPoints: Points;
  possiblePoints: Points;
}

/** The points of one exam item, summed over the students with a complete result. */
export interface ItemTally extends PointTally {
  exam: Exam;
  item: ExamItem;
  /** The first booklet that has the item, in the latest generation with results. */
  booklet: BookletLetter;
  /** Counted from 1 in `booklet`. */
  questionNumber: number;
  studentCount: number;
}

interface OutcomePoints {
  /** In order of exam, then of question. Voided items are left out. */
  itemTallies: ItemTally[];
  /** By normalized student number, then by outcome id. */
  studentTallies: Map<string, Map<string, PointTally>>;
}

/** Generations share an item's tally unless its outcomes changed between them. */
function getTallyKey(item: ExamItem): string {
  return [item.id, ...item.outcomeIds].join();
}

/** Returns a tally for each index of `generation.items`, adding new ones to `talliesByKey`. */
function registerItemTallies(
  exam: Exam,
  generation: ExamGeneration,
  talliesByKey: Map<string, ItemTally>,
): (ItemTally | undefined)[] {
  const itemsById = indexBy(generation.items, item => item.id);
  for (const { letter, entries } of generation.booklets) {
    entries.forEach(({ itemId }, index) => {
      const item = itemsById.get(itemId);
      if (!item || talliesByKey.has(getTallyKey(item))) return;
      talliesByKey.set(getTallyKey(item), {
        exam,
        item,
        booklet: letter,
        questionNumber: index + 1,
        studentCount: 0,
        earnedPoints: 0,
        possiblePoints: 0,
      });
    });
  }
  return generation.items.map(item => talliesByKey.get(getTallyKey(item)));
}

function addResult(
  { score }: GradedResult,
  itemTallies: readonly (ItemTally | undefined)[],
  talliesByOutcomeId: Map<string, PointTally>,
): void {
  // Indexed loops: iterators are several times slower without a JIT.
  for (let answerIndex = 0; answerIndex < score.answers.length; answerIndex++) {
    const { entry, earnedPoints } = score.answers[answerIndex];
    const itemTally = itemTallies[entry.itemIndex];
    if (entry.isVoided || !itemTally) continue;
    const { points, outcomeIds } = entry.item;
    itemTally.studentCount++;
    itemTally.earnedPoints += earnedPoints;
    itemTally.possiblePoints += points;
    for (let index = 0; index < outcomeIds.length; index++) {
      const tally = talliesByOutcomeId.get(outcomeIds[index]);
      if (tally) {
        tally.earnedPoints += earnedPoints;
        tally.possiblePoints += points;
      } else {
        talliesByOutcomeId.set(outcomeIds[index], { earnedPoints, possiblePoints: points });
      }
    }
  }
}

/** Sums the points of every complete result in `gradedExams`, by item and by student. */
export function tallyOutcomePoints(gradedExams: readonly GradedExam[]): OutcomePoints {
  const points: OutcomePoints = { itemTallies: [], studentTallies: new Map() };
  for (const { exam, generations, gradedResults } of gradedExams) {
    const completeResults = gradedResults.filter(({ score }) => isScoreComplete(score));
    const talliesByKey = new Map<string, ItemTally>();
    const latestFirst = [...generations].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber,
    );
    for (const generation of latestFirst) {
      const results = completeResults.filter(({ result }) => result.generationId === generation.id);
      if (results.length === 0) continue;
      const itemTallies = registerItemTallies(exam, generation, talliesByKey);
      for (const gradedResult of results) {
        const { studentNumber, id } = gradedResult.result;
        const studentKey = normalizeStudentNumber(studentNumber) || id;
        const talliesByOutcomeId = points.studentTallies.get(studentKey) ?? new Map();
        points.studentTallies.set(studentKey, talliesByOutcomeId);
        addResult(gradedResult, itemTallies, talliesByOutcomeId);
      }
    }
    const tallies = [...talliesByKey.values()];
    points.itemTallies.push(...tallies.filter(tally => tally.studentCount > 0));
  }
  return points;
}
