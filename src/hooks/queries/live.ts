import { useEffect } from 'react';
import { liveEndpoints } from '../../contract/live';
import type { LiveActivity } from '../../domain/live/records';
import { buildReportPdf } from '../../services/documents/report/buildReportPdf';
import {
  copyToDraft,
  deleteActivity,
  type DraftInput,
  type EndedActivity,
  listActivities,
  loadActivity,
  saveDraft,
} from '../../services/live/activities';
import { buildResultsCsv } from '../../services/live/buildResultsCsv';
import { buildResultsReport } from '../../services/live/buildResultsReport';
import { saveActivityResults } from '../../services/live/copyActivityResults';
import { endActivity, startActivity, toggleHiddenWord } from '../../services/live/runActivity';
import { loadRoster } from '../../services/roster/roster';
import { useAppServices } from '../useAppServices';
import { useExportFile } from '../useExportFile';
import { useFeedback } from '../useFeedback';
import { useLocale } from '../useLocale';
import { useClassroomServices } from './classroom';
import { useAction } from './useAction';
import { useNoticeQuery } from './useNoticeQuery';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const liveKeys = {
  getListKey: (courseId: string) => ['live', 'list', courseId],
  getDetailKey: (activityId: string) => ['live', 'detail', activityId],
  getMonitorKey: (activityId: string) => ['live', 'monitor', activityId],
};

export function useActivityList(courseId: string) {
  return useWorkspaceQuery({
    key: liveKeys.getListKey(courseId),
    kinds: ['liveActivity', 'liveResult'],
    load: workspace => listActivities(workspace, courseId),
  });
}

export function useActivity(activityId: string) {
  return useWorkspaceQuery({
    key: liveKeys.getDetailKey(activityId),
    kinds: ['course', 'student', 'liveActivity', 'liveResult'],
    async load(workspace) {
      const detail = await loadActivity(workspace, activityId);
      return detail && { ...detail, roster: await loadRoster(workspace, detail.course.id) };
    },
  });
}

export function useSaveDraft() {
  return useWorkspaceAction(saveDraft);
}

export function useCopyToDraft() {
  return useWorkspaceAction(copyToDraft);
}

export function useDeleteActivity() {
  return useWorkspaceAction(deleteActivity);
}

export function useStartActivity() {
  const { t } = useLocale();
  const { loadFont } = useAppServices().platform;
  const services = useClassroomServices();
  return useAction((draft: DraftInput) => startActivity({ ...services, t, loadFont }, draft));
}

/** Follows a running activity, and stores its results if it ends on another device or by itself. */
export function useActivityMonitor(sessionId: string) {
  const { workspace, session } = useClassroomServices();
  const { showError } = useFeedback();
  const query = useNoticeQuery({
    key: liveKeys.getMonitorKey(sessionId),
    load: () => session.callEndpoint(liveEndpoints.monitorActivity, { sessionId }),
  });
  const monitor = query.data;
  useEffect(() => {
    if (monitor?.endedAt) saveActivityResults(workspace, sessionId, monitor).catch(showError);
  }, [workspace, sessionId, monitor, showError]);
  return query;
}

export function useEndActivity(sessionId: string) {
  const services = useClassroomServices();
  return useAction(() => endActivity(services, sessionId));
}

export function useReleaseNumber(sessionId: string) {
  const { session } = useClassroomServices();
  return useAction((number: string) =>
    session.callEndpoint(liveEndpoints.releaseNumber, { sessionId, number }),
  );
}

export function useToggleHiddenWord({ id }: LiveActivity): (word: string) => void {
  const services = useClassroomServices();
  const { showError } = useFeedback();
  return word => void toggleHiddenWord(services, id, word).catch(showError);
}

export function useExportResults(ended: EndedActivity) {
  const exportFile = useExportFile();
  const title = `${ended.course.code} ${ended.activity.title}`;
  return {
    exportCsv: () =>
      exportFile({
        title,
        extension: 'csv',
        buildBytes: context => buildResultsCsv(ended, context),
      }),
    exportPdf: () =>
      exportFile({
        title,
        extension: 'pdf',
        buildBytes: context => buildReportPdf(context, buildResultsReport(ended, context)),
      }),
  };
}
