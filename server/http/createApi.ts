import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { HttpBindings } from '@hono/node-server';
import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { API_PREFIX, type Endpoint } from '../../src/contract/endpoint';
import { commonRefusals, type Refusal } from '../../src/contract/refusal';
import { resolveLanguage } from '../../src/domain/common/language';
import type { ServerContext } from '../context';
import type { TokenClaims, TokenSigner } from '../tokenSigner';
import { RefusalError, type Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MIN_COMPRESSED_LENGTH = 8 * 1024;

const compressWithGzip = promisify(gzip);

type ApiEnvironment = { Bindings: Partial<HttpBindings> };
type RequestContext = Context<ApiEnvironment>;

function getLanguage(request: RequestContext) {
  return resolveLanguage(request.req.header('Accept-Language'));
}

/** Compresses with zlib, which costs much less CPU than the web streams of Hono's middleware. */
async function sendJson(request: RequestContext, value: object, status: 200 | Refusal['status']) {
  const json = JSON.stringify(value);
  const isCompressed =
    json.length >= MIN_COMPRESSED_LENGTH && request.req.header('Accept-Encoding')?.includes('gzip');
  const body = isCompressed ? new Uint8Array(await compressWithGzip(json)) : json;
  return request.body(body, status, {
    'Cache-Control': 'no-store',
    'Content-Type': 'application/json',
    'X-Content-Type-Options': 'nosniff',
    'Content-Length': String(Buffer.byteLength(body)),
    ...(isCompressed && { 'Content-Encoding': 'gzip' }),
  });
}

function sendRefusal(request: RequestContext, { code, status, messages }: Refusal) {
  return sendJson(request, { code, message: messages[getLanguage(request)] }, status);
}

function getIpAddress(request: RequestContext, trustedProxyCount: number): string {
  const socketAddress = request.env?.incoming?.socket.remoteAddress ?? '';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = request.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? socketAddress;
}

function authenticateRequest(
  request: RequestContext,
  endpoint: Endpoint,
  tokenSigner: TokenSigner,
): TokenClaims | null {
  if (endpoint.access === 'public') return null;
  const token = request.req.header('Authorization')?.replace(/^Bearer /, '');
  const claims = token ? tokenSigner.verifyToken(token) : null;
  if (!claims) throw new RefusalError(commonRefusals.unauthenticated);
  if (claims.role !== endpoint.access) throw new RefusalError(commonRefusals.forbidden);
  return claims;
}

async function parseInput(request: RequestContext, endpoint: Endpoint): Promise<object> {
  const fields =
    endpoint.method === 'GET' ? request.req.query() : await request.req.json().catch(() => null);
  const parsed = endpoint.input.safeParse(fields && { ...fields, ...request.req.param() });
  if (!parsed.success) throw new RefusalError(commonRefusals.invalidInput);
  return parsed.data;
}

/** Hono's bodyLimit builds a web stream for each request, which a declared length makes needless. */
function createBodyLimiter(maxSize: number): MiddlewareHandler {
  const limitStream = bodyLimit({
    maxSize,
    onError: request => sendRefusal(request, commonRefusals.bodyTooLarge),
  });
  return (request, next) => {
    const declaredSize = Number(request.req.header('Content-Length') ?? Infinity);
    const isWithinLimit = request.req.method === 'GET' || declaredSize <= maxSize;
    return isWithinLimit ? next() : limitStream(request, next);
  };
}

/** Serves `routes` under /api, applying each endpoint's access rule, limits and schemas. */
export function createApi(routes: readonly Route[], context: ServerContext) {
  const api = new Hono<ApiEnvironment>().basePath(API_PREFIX);

  for (const { endpoint, handle } of routes) {
    const limitBody = createBodyLimiter(endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
    api.on(endpoint.method, endpoint.path, limitBody, async request => {
      const claims = authenticateRequest(request, endpoint, context.tokenSigner);
      const output = await handle(await parseInput(request, endpoint), {
        claims,
        language: getLanguage(request),
        ipAddress: getIpAddress(request, context.trustedProxyCount),
      });
      return sendJson(request, endpoint.output.parse(output), 200);
    });
  }

  api.all('*', request => sendRefusal(request, commonRefusals.notFound));
  api.onError((error, request) => {
    if (error instanceof RefusalError) return sendRefusal(request, error.refusal);
    // Only the stack is logged: a database error's other fields can quote row values.
    context.logger.error({ stack: error.stack }, 'Request failed');
    return sendRefusal(request, commonRefusals.internalError);
  });
  return api;
}
