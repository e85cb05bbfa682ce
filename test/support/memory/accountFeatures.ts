import type { Feature, ServerContext } from '../../../server/context';
import type { MemoryAccounts } from './auth';

export const createMemoryAccountFeatures: (
  context: ServerContext,
  accountsById: MemoryAccounts,
) => Feature[] = () => [];
