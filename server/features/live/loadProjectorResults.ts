import type { ProjectorView } from '../../../src/contract/liveSchemas';
import { isFullScore } from '../../../src/domain/analysis/ranking';
import { sumPoints } from '../../../src/domain/exam/items';
import { aggregateAnswers } from '../../../src/domain/live/aggregateAnswers';
import { computeStandings } from '../../../src/domain/live/standings';
import type { ClassroomSession } from '../classroom/store';
import { listResponses, type LiveStore } from './store';

const LEADER_COUNT = 10;

type ProjectorResults = Pick<ProjectorView, 'responseCount' | 'leaderboard' | 'itemResults'>;

/** Only the count while the activity runs; then its top ten and full scorers, or its aggregates. */
export async function loadProjectorResults(
  store: LiveStore,
  session: ClassroomSession,
): Promise<ProjectorResults> {
  const responses = listResponses(await store.listParticipants(session.id));
  const countOnly = { responseCount: responses.length, leaderboard: null, itemResults: null };
  const activity = session.endedAt === null ? null : await store.findActivity(session.id);
  if (!activity) return countOnly;

  if (activity.kind !== 'quiz') {
    const prompts = await store.listPrompts(session.id);
    const aggregates = aggregateAnswers({ ...activity, responses }, activity.hiddenWords);
    const itemResults = prompts.map((prompt, index) => ({ prompt, aggregate: aggregates[index] }));
    return { ...countOnly, itemResults };
  }
  const maxPoints = sumPoints(activity.rules);
  const { rankedEntries, averagePoints } = computeStandings(responses);
  const leaders = rankedEntries.filter(
    ({ points }, index) => index < LEADER_COUNT || isFullScore({ points, maxPoints }),
  );
  return { ...countOnly, leaderboard: { leaders, averagePoints, maxPoints } };
}
