import type * as z from 'zod';
import type { Refusal } from './refusal';

export const API_PREFIX = '/api';

/** The role that the bearer token must carry. */
export type TokenRole = 'instructor' | 'student' | 'projector';
type Access = 'public' | TokenRole;

/** One call of the API. The client, the server and the in-memory backend derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A `:name` segment is filled from the input field of that name. */
  path: string;
  access: Access;
  /** The query string for GET (so numbers need `z.coerce`), the JSON body otherwise. */
  input: z.ZodType<object, object>;
  /** Applied on the server before sending, which strips every field that it does not list. */
  output: z.ZodType<object, object>;
  refusals: readonly Refusal[];
  /** Overrides the default limit on the request body. */
  maxBodyBytes?: number;
}

export function defineEndpoint<const Definition extends Endpoint>(endpoint: Definition) {
  return endpoint;
}

export type EndpointInput<Definition extends Endpoint> = z.output<Definition['input']>;
export type EndpointOutput<Definition extends Endpoint> = z.output<Definition['output']>;
