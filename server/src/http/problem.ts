import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const fieldErrorSchema = z
  .object({ field: z.string(), message: z.string(), userMessage: z.string().optional() })
  .openapi('FieldError');

export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('A stable identifier for programs.'),
    detail: z.string().describe('A technical explanation for programmers.'),
    userMessage: z.string().optional().describe('Present when the explorer can act on the error.'),
    errors: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
    requestId: z.string(),
  })
  .openapi('Problem');

interface ProblemExtensions {
  userMessage?: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
  [member: string]: unknown;
}

/** An expected failure, which the error handler sends as an RFC 9457 problem document. */
export class ProblemError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

/** Also the answer for another user's resource, so that its existence stays private. */
export function createNotFoundError(entityName: string, id: string): ProblemError {
  return new ProblemError(404, 'not_found', `${entityName} ${id} does not exist`);
}

export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  const userMessage = errors.find((error) => error.userMessage)?.userMessage;
  return new ProblemError(400, 'validation_failed', detail, { errors, userMessage });
}

const MAX_FIELD_ERROR_COUNT = 20;

/** A refinement supplies the explorer's wording as `params: { userMessage }`. */
export function listFieldErrors(error: z.ZodError, rootName: string): FieldError[] {
  return error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
    field: issue.path.join('.') || rootName,
    message: issue.message,
    userMessage: issue.code === 'custom' ? issue.params?.userMessage : undefined,
  }));
}
