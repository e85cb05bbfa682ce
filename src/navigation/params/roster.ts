export type RosterParams = {
  Roster: { courseId: string };
  ImportRoster: { courseId: string };
  Gradebook: { examId: string };
};
