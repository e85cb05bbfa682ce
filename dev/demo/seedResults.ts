import type { DemoStep } from './demoContext';

export const seedResults: DemoStep = async () => undefined;
