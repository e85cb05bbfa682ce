import type { DemoStep } from './demoContext';

export const seedAccreditation: DemoStep = async () => undefined;
