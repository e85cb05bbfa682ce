export type ImportParams = {
  Roster: { courseId: string };
  ImportBank: { courseId: string };
  CopyCourse: { courseId: string };
};
