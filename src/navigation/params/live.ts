export type LiveParams = {
  NewActivity: { courseId: string; kind: string; activityId: string };
  Activity: { activityId: string };
};
