import type { DemoStep } from './demoContext';

export const seedAttendance: DemoStep = async () => undefined;
