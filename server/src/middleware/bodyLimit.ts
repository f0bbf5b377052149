import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';

import { ProblemError } from '../http/problem.js';

const MEBIBYTE = 1024 * 1024;
export const MAX_BODY_BYTES = MEBIBYTE;
export const MAX_UPLOAD_BYTES = 20 * MEBIBYTE;

function rejectBody(maxBytes: number): never {
  throw new ProblemError(413, 'body_too_large', `body must be at most ${maxBytes} bytes`, {
    userMessage: `That's too large to send. The limit is ${maxBytes / MEBIBYTE} MB.`,
  });
}

export const limitBodySize = createMiddleware((c, next) => {
  const isUpload = c.req.header('Content-Type')?.startsWith('multipart/form-data');
  const maxSize = isUpload ? MAX_UPLOAD_BYTES : MAX_BODY_BYTES;
  // Hono's middleware builds a web stream for every request; only a chunked body needs that cost.
  if (c.req.header('Transfer-Encoding')) {
    return bodyLimit({ maxSize, onError: () => rejectBody(maxSize) })(c, next);
  }
  return Number(c.req.header('Content-Length')) > maxSize ? rejectBody(maxSize) : next();
});
