import * as z from 'zod';
import { defineEndpoint } from './endpoint';

export const healthEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    input: z.object({}),
    output: z.object({ status: z.literal('ok') }),
    refusals: [],
  }),
};
