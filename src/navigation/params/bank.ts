export type BankParams = {
  NewQuestion: { courseId: string };
  EditQuestion: { questionId: string };
};
