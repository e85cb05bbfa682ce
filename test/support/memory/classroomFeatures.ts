import type { Feature, ServerContext } from '../../../server/context';

export const createMemoryClassroomFeatures: (context: ServerContext) => Feature[] = () => [];
