import {
  cycleOutcomeWeight,
  deleteLearningOutcome,
  deleteProgramOutcome,
  listLearningOutcomes,
  listProgramOutcomes,
  saveLearningOutcome,
  saveOutcomeList,
  saveProgramOutcome,
} from '../../services/outcomes/outcomes';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useProgramOutcomes() {
  return useWorkspaceQuery({
    key: ['outcomes', 'program'],
    kinds: ['programOutcome'],
    load: listProgramOutcomes,
  });
}

export function useLearningOutcomes(courseId: string) {
  return useWorkspaceQuery({
    key: ['outcomes', 'learning', courseId],
    kinds: ['learningOutcome'],
    load: workspace => listLearningOutcomes(workspace, courseId),
  });
}

export function useSaveProgramOutcome() {
  return useWorkspaceAction(saveProgramOutcome);
}

export function useDeleteProgramOutcome() {
  return useWorkspaceAction(deleteProgramOutcome);
}

export function useSaveLearningOutcome() {
  return useWorkspaceAction(saveLearningOutcome);
}

export function useSaveOutcomeList() {
  return useWorkspaceAction(saveOutcomeList);
}

export function useCycleOutcomeWeight() {
  return useWorkspaceAction(cycleOutcomeWeight);
}

export function useDeleteLearningOutcome() {
  return useWorkspaceAction(deleteLearningOutcome);
}
