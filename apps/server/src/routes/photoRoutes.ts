import { MAX_PHOTO_BYTES } from '@concert-history/protocol/limits';
import {
  getPhotoUrlPath,
  PHOTO_FIELD_NAME,
  photoKeySchema,
  uploadResponseSchema,
  type PhotoKey,
} from '@concert-history/protocol/photos';
import fastifyMultipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { RequestError } from '../services/requestError';
import type { ServiceContext } from '../services/serviceContext';
import { createPhotoNotFoundError, readPhotoFile, storePhotoFile } from '../services/sync/photoFiles';
import { BEARER_SECURITY, ERROR_RESPONSES } from './routeSchemas';

const PHOTO_ROUTE = getPhotoUrlPath({ ownerId: ':ownerId', eventId: ':eventId', photoId: ':photoId' });

/** Another owner's photo is indistinguishable from one that does not exist. */
function getOwnPhotoKey({ params, ownerId }: { params: PhotoKey; ownerId: string }): PhotoKey {
  if (params.ownerId !== ownerId) throw createPhotoNotFoundError(params);
  return params;
}

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    if (bytes && part?.fieldname === PHOTO_FIELD_NAME) return bytes;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new RequestError('payloadTooLarge', `The file exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
  }
  throw new RequestError(
    'invalidRequest',
    `Expected a multipart body with one file in the field "${PHOTO_FIELD_NAME}"`,
  );
}

/** `scope` must require authentication. */
export async function registerPhotoRoutes(scope: FastifyInstance, context: ServiceContext): Promise<void> {
  await scope.register(fastifyMultipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } });
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.put(
    PHOTO_ROUTE,
    {
      schema: {
        summary: `Upload the image of a manual photo, in the field "${PHOTO_FIELD_NAME}"`,
        security: BEARER_SECURITY,
        consumes: ['multipart/form-data'],
        params: photoKeySchema,
        response: { 200: uploadResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => storePhotoFile(context, getOwnPhotoKey(request), await readUploadedFile(request)),
  );
  routes.get(
    PHOTO_ROUTE,
    { schema: { summary: 'Download a photo as JPEG', security: BEARER_SECURITY, params: photoKeySchema } },
    async (request, reply) => {
      const image = await readPhotoFile(context, getOwnPhotoKey(request));
      return reply.type('image/jpeg').send(image);
    },
  );
}
