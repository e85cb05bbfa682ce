export interface DemoSize {
  studentCount: number;
  /** The bank is filled up to this size with generated questions. */
  minQuestionCount: number;
}

const DEFAULT_DEMO_SIZE: DemoSize = { studentCount: 60, minQuestionCount: 0 };

/** The screen timings define the global `demoSize` before the app starts. */
export function getDemoSize(): DemoSize {
  return (globalThis as { demoSize?: DemoSize }).demoSize ?? DEFAULT_DEMO_SIZE;
}
