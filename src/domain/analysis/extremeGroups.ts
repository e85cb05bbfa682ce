const GROUP_PERCENT = 27;

/** Each student's membership, from 0 to 1, of the top group and of the bottom group. */
export interface GroupWeights {
  top: number[];
  bottom: number[];
}

/** Students tied across the edge of the group share its remaining size equally. */
function weighHighestScores(scores: readonly number[], groupSize: number): number[] {
  if (groupSize === 0) return scores.map(() => 0);
  const descending = [...scores].sort((first, second) => second - first);
  const edgeScore = descending[groupSize - 1];
  const aboveCount = descending.indexOf(edgeScore);
  const tiedCount = descending.lastIndexOf(edgeScore) - aboveCount + 1;
  const tiedWeight = (groupSize - aboveCount) / tiedCount;
  return scores.map(score => (score === edgeScore ? tiedWeight : Number(score > edgeScore)));
}

/** Returns weights in the order of `scores`. They do not depend on that order. */
export function weighExtremeGroups(scores: readonly number[]): GroupWeights {
  const groupSize = Math.round((GROUP_PERCENT * scores.length) / 100);
  const negatedScores = scores.map(score => -score);
  return {
    top: weighHighestScores(scores, groupSize),
    bottom: weighHighestScores(negatedScores, groupSize),
  };
}
