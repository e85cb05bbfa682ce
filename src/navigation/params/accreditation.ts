export type AccreditationParams = {
  ProgramOutcomes: undefined;
};
