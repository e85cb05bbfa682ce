import type { DemoStep } from './demoContext';

export const seedExams: DemoStep = async () => undefined;
