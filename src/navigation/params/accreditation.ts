export type AccreditationParams = {
  ProgramOutcomes: undefined;
  /** Covers every course unless `courseId` or `term` narrows it. */
  ProgramOutcome: { programOutcomeId: string; courseId?: string; term?: string };
  LearningOutcome: { courseId: string; outcomeId: string };
  LinkQuestions: { courseId: string; outcomeId: string };
  MappingMatrix: { courseId: string };
  Evidence: { evidenceId: string };
};
