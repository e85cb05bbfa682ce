export type LiveParams = {
  Activity: { activityId: string };
};
