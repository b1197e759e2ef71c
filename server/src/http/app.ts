import multipart from '@fastify/multipart';
import { API_PREFIX, LIMITS } from '@tenant-resident/contract';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { MINUTE } from '../adapters/clock';
import { accountRoutes } from '../features/account/routes';
import { commentRoutes } from '../features/board/commentRoutes';
import { Feed } from '../features/board/feed';
import { postRoutes } from '../features/board/routes';
import { documentRoutes } from '../features/documents/routes';
import { registerFileRoutes } from '../features/files/routes';
import { homeRoutes } from '../features/home/routes';
import { householdRoutes } from '../features/households/routes';
import { requestRoutes } from '../features/requests/routes';
import { systemRoutes } from '../features/system/routes';
import type { Services } from '../services';
import { registerEndpoints } from './endpoints';
import { ApiError, refusalFor } from './errors';
import { describeApi } from './openapi';
import { registerPages } from './pages';
import { createRateLimit } from './rateLimit';

function acceptJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  // Many clients name JSON on every call, also on one without a body.
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

export function createApp(services: Services, assetsDir: string): FastifyInstance {
  function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    let answer = refusalFor(error);
    if (!answer) {
      void services.reportFault(error, `${request.method} ${request.routeOptions.url}`);
      answer = new ApiError('server_error', 'Something went wrong. Try again.');
    }
    void reply.code(answer.status).header('cache-control', 'no-store').type('application/json').send(answer.body);
  }

  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 15 * MINUTE,
    // Only links use the forwarded host and protocol, and a link goes back to whoever sent them.
    trustProxy: true,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);

  void app.register(async (api) => {
    acceptJson(api);
    await api.register(multipart);
    api.addHook('onRequest', (_request, reply, done) => {
      void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      done();
    });

    const feed = new Feed();
    const countCall = createRateLimit();
    const handlers = {
      ...systemRoutes(services),
      ...accountRoutes(services),
      ...homeRoutes(feed),
      ...documentRoutes(services),
      ...requestRoutes(services),
      ...postRoutes(services, feed),
      ...commentRoutes(services),
      ...householdRoutes,
    };
    registerEndpoints(api, services, handlers, countCall);
    registerFileRoutes(api, services, countCall);

    let description: object | undefined;
    api.get(`${API_PREFIX}/openapi.json`, async () => (description ??= describeApi()));
  });
  void app.register((pages) => registerPages(pages, services.settings, assetsDir));
  return app;
}
