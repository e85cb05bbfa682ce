export type ScanningParams = {
  Scanner: { examId: string };
  ImportScans: { examId: string };
};
