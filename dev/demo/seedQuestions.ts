import type { DemoStep } from './demoContext';

export const seedQuestions: DemoStep = async () => undefined;
