import axios, { type CreateAxiosDefaults } from 'axios';
import {
  API_PREFIX,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '../../contract/endpoint';
import { ConnectionError, RefusedCallError } from '../../contract/errors';
import { refusalBodySchema } from '../../contract/refusal';
import type { Language } from '../../domain/common/language';
import { SECOND_MS } from '../../domain/common/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface Backend {
  /** Rejects with ConnectionError or RefusedCallError. */
  callEndpoint<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    bearerToken?: string,
  ): Promise<EndpointOutput<Definition>>;
}

interface BackendOptions {
  serverUrl: string;
  getLanguage(): Language;
  transport?: Pick<CreateAxiosDefaults, 'adapter' | 'env'>;
}

/** Moves the fields of `input` that `pathPattern` names into the path. */
function fillPath(pathPattern: string, input: object) {
  const fields: Record<string, unknown> = { ...input };
  const path = pathPattern.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  return { path, fields };
}

export function createBackend({ serverUrl, getLanguage, transport }: BackendOptions): Backend {
  const http = axios.create({
    ...transport,
    baseURL: serverUrl + API_PREFIX,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return {
    async callEndpoint(endpoint, input, bearerToken) {
      const callName = `${endpoint.method} ${endpoint.path}`;
      const { path, fields } = fillPath(endpoint.path, input);
      const response = await http
        .request({
          method: endpoint.method,
          url: path,
          ...(endpoint.method === 'GET' ? { params: fields } : { data: fields }),
          headers: {
            'Accept-Language': getLanguage(),
            Authorization: bearerToken && `Bearer ${bearerToken}`,
          },
        })
        .catch((cause: unknown) => {
          throw new ConnectionError(`${callName} got no response`, { cause });
        });

      if (response.status === 200) {
        const output = endpoint.output.safeParse(response.data);
        if (output.success) return output.data as EndpointOutput<typeof endpoint>;
      }
      const refusal = refusalBodySchema.safeParse(response.data);
      if (refusal.success) {
        throw new RefusedCallError(refusal.data.code, response.status, refusal.data.message);
      }
      // A gateway error page or a captive portal answered instead of the server.
      throw new ConnectionError(`${callName} got HTTP ${response.status} with an unknown body`);
    },
  };
}
