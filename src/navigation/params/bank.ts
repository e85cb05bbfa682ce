export type BankParams = {
  NewQuestion: { courseId: string };
  EditQuestion: { questionId: string };
  DuplicateQuestion: { questionId: string };
  ImportBank: { courseId: string };
};
