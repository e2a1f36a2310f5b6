import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { Endpoint, FileResult } from './defineEndpoint.ts';
import { parseInput } from '../domain/httpError.ts';

export const MAX_JSON_BODY_BYTES = 1024 * 1024;

const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

export async function readBody(
  { body }: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!body) return undefined;
  if (body instanceof z.ZodType) {
    await parseJsonBody(request, response);
    return parseInput(body, request.body);
  }
  // Phones report unreliable MIME types for picked files, so the handler judges the bytes.
  await promisify(express.raw({ type: () => true, limit: body.maxBytes }))(request, response);
  return request.body ?? Buffer.alloc(0);
}

async function sendFile(file: FileResult, response: Response): Promise<void> {
  if (file.status) response.status(file.status);
  if (file.fileName) response.attachment(file.fileName);
  // Safari shows a PDF in a plug-in, which the policy's `object-src 'none'` blocks.
  if (file.contentType === 'application/pdf') response.removeHeader('Content-Security-Policy');
  response.type(file.contentType).set(file.headers ?? {});
  if (typeof file.content === 'string' || file.content instanceof Uint8Array) {
    response.send(file.content);
  } else {
    await pipeline(file.content, response);
  }
}

export async function sendResult(
  endpoint: Endpoint,
  result: unknown,
  response: Response,
): Promise<void> {
  response.status(endpoint.status).set('Cache-Control', 'no-store');
  if (!endpoint.response) {
    response.end();
  } else if (endpoint.response instanceof z.ZodType) {
    response.json(result);
  } else {
    await sendFile(result as FileResult, response);
  }
}
