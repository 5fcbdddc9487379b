import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { Refusal } from '@/backend/services/refusal';
import type { ErrorReply } from '@/domain/wire';

const STATUS: Record<ErrorReply['error'], number> = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  history_changed: 409,
  too_large: 413,
  not_jpeg: 415,
  rate_limited: 429,
  unavailable: 503,
};

const HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export type ServerOptions = {
  /** Without it, nothing is logged. */
  log?: { level: string; stream?: { write(line: string): void } };
  /** The addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
};

/** Fastify's own messages may quote the request, so they are replaced. */
function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refusal('too_large', `The body may be at most ${bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('bad_request', `The request could not be read (${error.code}).`);
  }
  return undefined;
}

function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error, request);
  const status = refusal ? STATUS[refusal.reason] : 500;
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  const body: ErrorReply = {
    error: refusal?.reason ?? 'unavailable',
    message: refusal?.message ?? 'The server failed. Try again later.',
  };
  reply.code(status).headers(HEADERS).type('application/json').send(body);
}

/** Addresses carry tokens and coordinates, and a database error's details carry whole rows. */
const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: ({ name, code, message, stack = '', cause }: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
    cause: cause instanceof Error ? cause.message : undefined,
  }),
};

/** An HTTP server with the backend's limits, headers, error replies and logging, and no routes. */
export function createServer({ log, trustProxy }: ServerOptions) {
  const app = Fastify({
    logger: log ? { ...log, serializers } : false,
    trustProxy,
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  // Some clients name a content type on every request, which would make an empty DELETE a 400.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.headers(HEADERS);
    // A connection that was busy when the stop began would otherwise be kept alive, and hold it up.
    if (closing) reply.header('connection', 'close');
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  return app;
}
