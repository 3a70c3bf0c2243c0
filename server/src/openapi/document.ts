import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import * as accounts from '../accounts/schemas.js';
import { errorResponseSchema } from '../http/errors.js';
import { idParamsSchema } from '../http/schemas.js';
import * as invites from '../invites/schemas.js';
import * as media from '../media/schemas.js';
import { profileListSchema } from '../profiles/schemas.js';
import * as sessions from '../sessions/schemas.js';
import * as sync from '../sync/schemas.js';

type Operation = Omit<ZodOpenApiOperationObject, 'responses'>;

const NO_CONTENT = { 204: { description: 'Success' } };
const BINARY = { schema: { type: 'string', format: 'binary' } } as const;
const MEDIA_PARAMS = { path: idParamsSchema, query: media.mediaQuerySchema };
const MEDIA_HEADERS = media.checksumHeadersSchema.extend({ 'content-length': z.int() });

function describeJson(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

function describeSuccess(schema: z.ZodType, status: 200 | 201 = 200): ZodOpenApiResponsesObject {
  return { [status]: { description: 'Success', ...describeJson(schema) } };
}

function describeOperation(
  operation: Operation,
  responses: ZodOpenApiResponsesObject,
): ZodOpenApiOperationObject {
  return {
    ...operation,
    ...(operation.requestBody && { requestBody: { required: true, ...operation.requestBody } }),
    responses: {
      ...responses,
      default: { description: 'Error', ...describeJson(errorResponseSchema) },
    },
  };
}

const paths: ZodOpenApiPathsObject = {
  '/health': {
    get: describeOperation(
      { operationId: 'checkHealth', security: [] },
      describeSuccess(z.object({ status: z.literal('ok') })),
    ),
  },
  '/sessions': {
    post: describeOperation(
      {
        operationId: 'createSession',
        security: [],
        requestBody: describeJson(sessions.createSessionRequestSchema),
      },
      describeSuccess(sessions.newAccountSessionSchema, 201),
    ),
    get: describeOperation(
      { operationId: 'listSessions' },
      describeSuccess(sessions.sessionListSchema),
    ),
  },
  '/sessions/recover': {
    post: describeOperation(
      {
        operationId: 'recoverSession',
        security: [],
        requestBody: describeJson(sessions.recoverSessionRequestSchema),
      },
      describeSuccess(sessions.ownerSessionSchema, 201),
    ),
  },
  '/sessions/{id}': {
    delete: describeOperation(
      { operationId: 'deleteSession', requestParams: { path: idParamsSchema } },
      NO_CONTENT,
    ),
  },
  '/account': { delete: describeOperation({ operationId: 'deleteAccount' }, NO_CONTENT) },
  '/account/recovery-code': {
    post: describeOperation(
      { operationId: 'replaceRecoveryCode' },
      describeSuccess(accounts.recoveryCodeResponseSchema),
    ),
  },
  '/subscription': {
    put: describeOperation(
      {
        operationId: 'reportSubscription',
        requestBody: describeJson(accounts.subscriptionReportSchema),
      },
      describeSuccess(accounts.subscriptionStateSchema),
    ),
  },
  '/profiles': {
    get: describeOperation({ operationId: 'listProfiles' }, describeSuccess(profileListSchema)),
  },
  '/profiles/{id}': {
    delete: describeOperation(
      { operationId: 'deleteProfile', requestParams: { path: idParamsSchema } },
      NO_CONTENT,
    ),
  },
  '/sync/push': {
    post: describeOperation(
      { operationId: 'pushChanges', requestBody: describeJson(sync.pushRequestSchema) },
      describeSuccess(sync.pushResponseSchema),
    ),
  },
  '/sync/pull': {
    get: describeOperation(
      { operationId: 'pullRecords', requestParams: { query: sync.pullQuerySchema } },
      describeSuccess(sync.pullResponseSchema),
    ),
  },
  '/media/{id}': {
    put: describeOperation(
      {
        operationId: 'uploadMedia',
        requestParams: { ...MEDIA_PARAMS, header: media.checksumHeadersSchema },
        requestBody: { content: { 'application/octet-stream': BINARY } },
      },
      describeSuccess(media.storedMediaSchema),
    ),
    get: describeOperation(
      { operationId: 'downloadMedia', requestParams: MEDIA_PARAMS },
      {
        200: {
          description: 'Success',
          headers: MEDIA_HEADERS,
          content: { 'audio/mp4': BINARY, 'image/jpeg': BINARY },
        },
      },
    ),
    head: describeOperation(
      { operationId: 'getMediaHeaders', requestParams: MEDIA_PARAMS },
      { 200: { description: 'Success', headers: MEDIA_HEADERS } },
    ),
  },
  '/invites': {
    post: describeOperation(
      { operationId: 'createInvite', requestBody: describeJson(invites.createInviteRequestSchema) },
      describeSuccess(invites.inviteSchema, 201),
    ),
  },
  '/invites/{code}': {
    get: describeOperation(
      {
        operationId: 'getInvitePage',
        security: [],
        requestParams: { path: invites.inviteParamsSchema },
      },
      { 200: { description: 'Success', content: { 'text/html': { schema: z.string() } } } },
    ),
  },
  '/invites/{code}/accept': {
    post: describeOperation(
      {
        operationId: 'acceptInvite',
        security: [],
        requestParams: { path: invites.inviteParamsSchema },
        requestBody: describeJson(invites.acceptInviteRequestSchema),
      },
      describeSuccess(invites.memberSessionSchema),
    ),
  },
  '/members/{id}': {
    delete: describeOperation(
      { operationId: 'removeMember', requestParams: { path: idParamsSchema } },
      NO_CONTENT,
    ),
  },
};

export const openApiDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Lellow sync API', version: '1.0.0' },
  security: [{ bearerToken: [] }],
  components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
  paths,
});
