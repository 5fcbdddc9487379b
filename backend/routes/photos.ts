import * as z from 'zod/mini';

import { savePhoto } from '@/backend/services/photos';
import { Refusal } from '@/backend/services/refusal';
import { MAX_PHOTO_BYTES, photoKeySchema } from '@/domain/wire';

import { checked } from './input';
import { signedIn, type Routes } from './options';

const paramsSchema = z.object({ key: photoKeySchema });

export const photoRoutes: Routes = async (app, { parts, rates }) => {
  // The bytes say whether an upload is a JPEG; its content type says nothing.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<{ Body: Buffer | undefined }>(
    '/photos',
    { ...signedIn(parts, rates.photos), bodyLimit: MAX_PHOTO_BYTES },
    async ({ userId, body = Buffer.alloc(0) }) => ({ key: await savePhoto(parts, userId, body) }),
  );

  app.get('/photos/:key', signedIn(parts, rates.photos), async (request, reply) => {
    const { key } = checked(paramsSchema, request.params);
    const jpeg = await parts.photos.read(request.userId, key);
    if (!jpeg) throw new Refusal('not_found', 'There is no such photo.');
    return reply.type('image/jpeg').send(jpeg);
  });
};
