import type { Points } from '../common/points';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { BookletLetter, Exam, ExamGeneration, ExamItem } from '../exam/records';
import type { GradedExam, GradedResult } from '../grading/gradeExam';
import { isScoreComplete } from '../grading/scoreResult';
import type { LearningOutcome } from '../outcomes/records';

export interface PointTally {
  earnedPoints: Points;
  possiblePoints: Points;
}

/** The points of one exam item, summed over the students with a complete result. */
export interface ItemTally extends PointTally {
  exam: Exam;
  item: ExamItem;
  /** The existing outcomes that the item measures, whether frozen with it or linked later. */
  outcomeIds: string[];
  /** The latest generation in which the item was graded. Null when the exam has only one. */
  generationNumber: number | null;
  /** That generation's first booklet with the item. Null when it has only one. */
  booklet: BookletLetter | null;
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

/** Returns a tally for each index of `generation.items`, adding new ones to `talliesByKey`. */
function registerItemTallies(
  { exam, generations }: GradedExam,
  generation: ExamGeneration,
  outcomes: readonly LearningOutcome[],
  talliesByKey: Map<string, ItemTally>,
): ItemTally[] {
  const itemIndexesById = new Map(generation.items.map((item, index) => [item.id, index]));
  const itemTallies: ItemTally[] = [];
  for (const { letter, entries } of generation.booklets) {
    entries.forEach(({ itemId }, printedIndex) => {
      const itemIndex = itemIndexesById.get(itemId);
      if (itemIndex === undefined || itemTallies[itemIndex]) return;
      const item = generation.items[itemIndex];
      const outcomeIds = outcomes
        .filter(
          ({ id, linkedItemIds }) =>
            item.outcomeIds.includes(id) || linkedItemIds?.includes(itemId),
        )
        .map(({ id }) => id);
      // Generations share an item's tally unless its outcomes changed between them.
      const key = [itemId, ...outcomeIds].join();
      itemTallies[itemIndex] = talliesByKey.get(key) ?? {
        exam,
        item,
        outcomeIds,
        generationNumber: generations.length > 1 ? generation.sequenceNumber : null,
        booklet: generation.booklets.length > 1 ? letter : null,
        questionNumber: printedIndex + 1,
        studentCount: 0,
        earnedPoints: 0,
        possiblePoints: 0,
      };
      talliesByKey.set(key, itemTallies[itemIndex]);
    });
  }
  return itemTallies;
}

function addResult(
  { score }: GradedResult,
  itemTallies: readonly ItemTally[],
  talliesByOutcomeId: Map<string, PointTally>,
): void {
  // Indexed loops: iterators are several times slower without a JIT.
  for (let answerIndex = 0; answerIndex < score.answers.length; answerIndex++) {
    const { entry, earnedPoints } = score.answers[answerIndex];
    const itemTally = itemTallies[entry.itemIndex];
    if (entry.isVoided) continue;
    const { points } = entry.item;
    const { outcomeIds } = itemTally;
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
export function tallyOutcomePoints(
  outcomes: readonly LearningOutcome[],
  gradedExams: readonly GradedExam[],
): OutcomePoints {
  const points: OutcomePoints = { itemTallies: [], studentTallies: new Map() };
  for (const gradedExam of gradedExams) {
    const { generations, gradedResults } = gradedExam;
    const completeResults = gradedResults.filter(({ score }) => isScoreComplete(score));
    const talliesByKey = new Map<string, ItemTally>();
    const latestFirst = [...generations].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber,
    );
    for (const generation of latestFirst) {
      const results = completeResults.filter(({ result }) => result.generationId === generation.id);
      if (results.length === 0) continue;
      const itemTallies = registerItemTallies(gradedExam, generation, outcomes, talliesByKey);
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
