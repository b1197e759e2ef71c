import { pdfFileName } from '@tenant-resident/contract';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type Caller, visibleDocument, visiblePost, visibleRequest } from '../../access';
import { thumbnailKey } from '../../adapters/files';
import { readParams } from '../../http/endpoints';
import { ApiError, notFound } from '../../http/errors';
import type { CountCall } from '../../http/rateLimit';
import type { Services } from '../../services';
import { callerById } from '../account/callers';
import { findPostByPhoto } from '../board/store';
import { type DocumentRow, findDocument } from '../documents/store';
import { findRequestByPhoto } from '../requests/store';
import { FILES_PREFIX, type LinkKind, type PhotoKind } from './links';
import { VIEWER_PAGE, VIEWER_POLICY } from './viewerPage';

export function registerFileRoutes(app: FastifyInstance, services: Services, countCall: CountCall): void {
  const { database, files, signer, clock } = services;
  const db = database.read;

  /** A link only says who is asking. What they may see is decided anew on each fetch. */
  async function openLink(kind: LinkKind, request: FastifyRequest, reply: FastifyReply): Promise<[Caller, string]> {
    const { id = '' } = readParams(request.params);
    const { token } = request.query as { token?: unknown };
    const userId = typeof token === 'string' && signer.userOf(kind, id, token, clock());
    if (!userId) throw new ApiError('not_found', 'This link has expired, or is not complete.');

    await countCall(userId, reply);
    const caller = await callerById(db, userId);
    if (!caller) throw notFound();
    return [caller, id];
  }

  async function openDocument(request: FastifyRequest, reply: FastifyReply): Promise<DocumentRow> {
    const [caller, id] = await openLink('documents', request, reply);
    return visibleDocument(caller, await findDocument(db, id));
  }

  async function send(reply: FastifyReply, key: string, headers: Record<string, string>): Promise<FastifyReply> {
    const { stream, size } = await files.open(key);
    return reply.headers({ ...headers, 'content-length': size, 'referrer-policy': 'no-referrer' }).send(stream);
  }

  for (const [suffix, type] of [
    ['', 'inline'],
    ['/download', 'attachment'],
  ] as const) {
    app.get(`${FILES_PREFIX}/documents/:id${suffix}`, async (request, reply) => {
      const { file_key, mime, title } = await openDocument(request, reply);
      const name = pdfFileName(title);
      const disposition = contentDisposition(name, { type, fallback: name.replace(/[^ -~]/gu, '_') });
      return send(reply, file_key, { 'content-type': mime, 'content-disposition': disposition });
    });
  }

  app.get(`${FILES_PREFIX}/documents/:id/viewer`, async (request, reply) => {
    await openDocument(request, reply);
    return reply
      .headers({ 'content-security-policy': VIEWER_POLICY, 'referrer-policy': 'no-referrer' })
      .type('text/html; charset=utf-8')
      .send(VIEWER_PAGE);
  });

  const checkPhoto: Record<PhotoKind, (caller: Caller, key: string) => Promise<unknown>> = {
    'post-photos': async (caller, key) => visiblePost(caller, await findPostByPhoto(db, key)),
    'request-photos': async (caller, key) => visibleRequest(caller, await findRequestByPhoto(db, key)),
  };
  for (const kind of Object.keys(checkPhoto) as PhotoKind[]) {
    for (const suffix of ['', '/thumbnail']) {
      app.get(`${FILES_PREFIX}/${kind}/:id${suffix}`, async (request, reply) => {
        const [caller, key] = await openLink(kind, request, reply);
        await checkPhoto[kind](caller, key);
        const headers = { 'content-type': 'image/jpeg', 'cache-control': 'private, max-age=3600' };
        return send(reply, suffix ? thumbnailKey(key) : key, headers);
      });
    }
  }
}
