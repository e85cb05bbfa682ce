export type AccreditationParams = {
  ProgramOutcomes: undefined;
  /** Covers every course unless `courseId` names one. */
  ProgramOutcome: { programOutcomeId: string; courseId?: string };
  LearningOutcome: { courseId: string; outcomeId: string };
  MappingMatrix: { courseId: string };
  Evidence: { evidenceId: string };
};
