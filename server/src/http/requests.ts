import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Caller } from '../access/repository.js';
import { authenticateToken, requireOwner } from '../access/service.js';
import type { Context } from '../context.js';
import { MAX_JSON_BYTES } from '../limits.js';
import { ApiError } from './errors.js';

// Routes read a body only after authenticating, so an anonymous client cannot make the server buffer one.

export function authenticateRequest(context: Context, request: Request): Promise<Caller> {
  return authenticateToken(context, request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
}

export async function authenticateOwner(context: Context, request: Request): Promise<Caller> {
  const caller = await authenticateRequest(context, request);
  requireOwner(caller);
  return caller;
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new ApiError('invalid_request', descriptions.join('; '));
}

async function readBody(
  response: Response,
  createParser: typeof express.raw,
  maxBytes: number,
): Promise<unknown> {
  const request = response.req;
  // The parser enforces the limit too, but answers only after receiving the whole body.
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new ApiError('payload_too_large', `The body exceeds ${maxBytes} bytes`);
  }
  await promisify(createParser({ limit: maxBytes, type: () => true }))(request, response);
  return request.body;
}

export async function readJsonBody<Output>(
  response: Response,
  schema: z.ZodType<Output>,
  maxBytes = MAX_JSON_BYTES,
): Promise<Output> {
  return parseInput(schema, await readBody(response, express.json, maxBytes));
}

export async function readBinaryBody(response: Response, maxBytes: number): Promise<Buffer> {
  const body = await readBody(response, express.raw, maxBytes);
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}
