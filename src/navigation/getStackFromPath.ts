import { getStateFromPath } from '@react-navigation/native';

/** Puts the exam under one of its screens that is opened by URL, so that Back returns to it. */
export const getStackFromPath: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  if (state?.routes.length !== 2) return state;
  const [tabsRoute, route] = state.routes;
  if (route.name === 'Exam' || !route.params || !('examId' in route.params)) return state;
  const examRoute = { name: 'Exam', params: { examId: route.params.examId } };
  return { index: 2, routes: [tabsRoute, examRoute, route] };
};
