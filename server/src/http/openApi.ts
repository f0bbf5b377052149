import type { z } from '@hono/zod-openapi';

import { problemSchema } from './problem.js';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export function describeProblem(
  description: string,
  schema: z.ZodType<z.infer<typeof problemSchema>> = problemSchema,
): { description: string; content: { 'application/problem+json': { schema: typeof schema } } } {
  return { description, content: { 'application/problem+json': { schema } } };
}

/** Spread into the `responses` of every route. */
export const problemResponses = { default: describeProblem('The request failed.') };
