import type { Accreditation } from '../../domain/accreditation/courseAccreditation';
import { saveAttainmentTarget } from '../../services/accreditation/attainmentTargets';
import { saveImprovementNote } from '../../services/accreditation/improvementNotes';
import {
  ACCREDITATION_KINDS,
  loadCourseAccreditation,
  loadProgramAccreditation,
  type ProgramScope,
} from '../../services/accreditation/loadAccreditation';
import {
  type AccreditationFormat,
  createAccreditationExport,
} from '../../services/documents/accreditation/createAccreditationExport';
import { useAccountServices } from '../useAccountServices';
import { useExportFile } from '../useExportFile';
import { useLocale } from '../useLocale';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useCourseAccreditation(courseId: string) {
  return useWorkspaceQuery({
    key: ['accreditation', 'course', courseId],
    kinds: ACCREDITATION_KINDS,
    load: workspace => loadCourseAccreditation(workspace, courseId),
  });
}

/** Loads one course when `courseId` is set, and otherwise every course of `term`. */
export function useAccreditation({ courseId, term }: ProgramScope) {
  return useWorkspaceQuery<Accreditation | null>({
    key: ['accreditation', 'scope', courseId, term],
    kinds: ACCREDITATION_KINDS,
    load: workspace =>
      courseId
        ? loadCourseAccreditation(workspace, courseId)
        : loadProgramAccreditation(workspace, { term }),
  });
}

export function useLearningAttainment(courseId: string, outcomeId: string) {
  return useWorkspaceQuery({
    key: ['accreditation', 'learningOutcome', outcomeId],
    kinds: ACCREDITATION_KINDS,
    async load(workspace) {
      const accreditation = await loadCourseAccreditation(workspace, courseId);
      const attainment = accreditation?.learningAttainments.find(
        ({ outcome }) => outcome.id === outcomeId,
      );
      return accreditation && attainment ? { accreditation, attainment } : null;
    },
  });
}

export function useProgramAttainment(programOutcomeId: string, scope: ProgramScope) {
  return useWorkspaceQuery({
    key: ['accreditation', 'programOutcome', programOutcomeId, scope],
    kinds: ACCREDITATION_KINDS,
    async load(workspace) {
      const accreditation = await loadProgramAccreditation(workspace, scope);
      const attainment = accreditation.programAttainments.find(
        ({ outcome }) => outcome.id === programOutcomeId,
      );
      return attainment ? { accreditation, attainment } : null;
    },
  });
}

export function useSaveAttainmentTarget() {
  return useWorkspaceAction(saveAttainmentTarget);
}

export function useSaveImprovementNote() {
  return useWorkspaceAction(saveImprovementNote);
}

export function useExportAccreditation() {
  const { t } = useLocale();
  const { workspace } = useAccountServices();
  const exportFile = useExportFile();
  return (accreditation: Accreditation, format: AccreditationFormat) =>
    exportFile(createAccreditationExport(t, workspace, accreditation, format));
}
