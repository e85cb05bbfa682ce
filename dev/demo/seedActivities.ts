import type { DemoStep } from './demoContext';

export const seedActivities: DemoStep = async () => undefined;
