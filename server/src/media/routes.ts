import { Router, type Request } from 'express';
import { authorizeRead } from '../access/service.js';
import type { Context } from '../context.js';
import { authenticateRequest, parseInput, readBinaryBody } from '../http/requests.js';
import { idParamsSchema } from '../http/schemas.js';
import { MAX_MEDIA_BYTES } from '../limits.js';
import { CHECKSUM_HEADER, checksumHeadersSchema, mediaQuerySchema } from './schemas.js';
import { getMedia, storeMedia, type MediaKey } from './service.js';

function parseMediaKey({ params, query }: Request): MediaKey {
  return { ...parseInput(idParamsSchema, params), ...parseInput(mediaQuerySchema, query) };
}

export function createMediaRoutes(context: Context): Router {
  return (
    Router()
      .put('/media/:id', async (request, response) => {
        const caller = await authenticateRequest(context, request);
        const key = parseMediaKey(request);
        const sha256 = parseInput(checksumHeadersSchema, request.headers)[CHECKSUM_HEADER];
        // Refuses before the body is buffered. storeMedia authorizes again under the lock.
        await authorizeRead(context, caller, key.profileId);
        const content = await readBinaryBody(response, MAX_MEDIA_BYTES);
        response.json(await storeMedia(context, caller, key, content, sha256));
      })
      // Express routes HEAD here too.
      .get('/media/:id', async (request, response) => {
        const caller = await authenticateRequest(context, request);
        const includeContent = request.method === 'GET';
        const file = await getMedia(context, caller, parseMediaKey(request), { includeContent });
        response.set({
          'content-type': file.contentType,
          'content-length': file.size,
          [CHECKSUM_HEADER]: file.sha256,
        });
        response.end(file.content);
      })
  );
}
