import type { RouteName } from '../../src/navigation/params';
import { ANALYSIS_SEGMENTS } from '../../src/navigation/params/analysis';
import { COURSE_SEGMENTS } from '../../src/navigation/params/courses';
import { signedInRoutes } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import type { Workspace } from '../../src/services/workspace/createWorkspace';

const MISSING_ID = 'missing';

type Params = Partial<Record<string, string>>;

export interface ScreenTarget {
  routeName: RouteName;
  params: Params;
  url: string;
}

/** Picks a record for each path parameter. A parameter with no record gets MISSING_ID. */
async function findPathParams(workspace: Workspace): Promise<Params> {
  const results = await workspace.listRecords('sheetResult');
  const result = results.find(({ answers }) =>
    answers.some(answer => answer.kind === 'bubbles' && answer.needsReview),
  );
  return {
    courseId: (await workspace.listRecords('course')).at(0)?.id,
    questionId: (await workspace.listRecords('question')).at(0)?.id,
    outcomeId: (await workspace.listRecords('learningOutcome')).at(0)?.id,
    programOutcomeId: (await workspace.listRecords('programOutcome')).at(0)?.id,
    evidenceId: (await workspace.listRecords('evidence')).at(0)?.id,
    sessionId: (await workspace.listRecords('attendanceSession')).at(0)?.id,
    examId: result?.examId ?? (await workspace.listRecords('exam')).at(0)?.id,
    resultId: result?.id,
  };
}

/** The routes that look different for different parameters, with one entry for each look. */
async function findVariants(workspace: Workspace): Promise<Partial<Record<string, Params[]>>> {
  const student = (await workspace.listRecords('student')).at(-1);
  const activities = await workspace.listRecords('liveActivity');
  return {
    Course: COURSE_SEGMENTS.map(segment => ({ segment })),
    Analysis: ANALYSIS_SEGMENTS.map(segment => ({ segment })),
    StudentReport: [{ studentNumber: student?.number ?? MISSING_ID }],
    Activity: activities.map(({ id }) => ({ activityId: id })),
    NewActivity: ['quiz', 'poll', 'cloud', 'ranking'].map(kind => ({
      kind,
      activityId: workspace.createId(),
    })),
  };
}

function createTarget(
  routeName: string,
  path: string,
  pathParams: Params,
  variant: Params,
): ScreenTarget {
  const params = { ...variant };
  const filledPath = path.replace(
    /:(\w+)(\??)/g,
    (_segment, name: string, optionalMark: string) => {
      params[name] ??= pathParams[name] ?? (optionalMark ? undefined : MISSING_ID);
      return encodeURIComponent(params[name] ?? '');
    },
  );
  const query = Object.entries(variant)
    .filter(([name]) => !path.includes(`:${name}`))
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return {
    routeName: routeName as RouteName,
    params,
    url: `/${filledPath}${query && `?${query}`}`,
  };
}

/** Lists a way to open every signed-in route, on the records that `workspace` holds. */
export async function listScreenTargets(workspace: Workspace): Promise<ScreenTarget[]> {
  const pathParams = await findPathParams(workspace);
  const variants = await findVariants(workspace);
  const tabTargets = TABS.map(({ name, path }): ScreenTarget => ({
    routeName: 'Tabs',
    params: { screen: name },
    url: `/${path}`,
  }));
  const stackTargets = Object.entries(signedInRoutes).flatMap(([routeName, { path }]) => {
    const routeVariants = variants[routeName]?.length ? variants[routeName] : [{}];
    return routeVariants.map(variant => createTarget(routeName, path, pathParams, variant));
  });
  return [...tabTargets, ...stackTargets];
}
