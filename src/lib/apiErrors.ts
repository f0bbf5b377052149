import type { Schemas } from './apiTypes';

/** A proxy's error page has none of the members of a problem document. */
type Problem = Partial<Schemas['Problem']> & Record<string, unknown>;

/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(`Request failed with status ${status}: ${problem.detail ?? 'no problem document'}`);
  }
}

/** No response arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  const temporaryStatuses = [401, 408, 429];
  return (
    error instanceof ApiError && error.status < 500 && !temporaryStatuses.includes(error.status)
  );
}

/** Describes `error` in the explorer's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'We couldn’t reach Trailhail. Check your signal and try again.';
  }
  if (error instanceof ApiError && error.problem.userMessage) {
    return error.problem.userMessage;
  }
  if (error instanceof ApiError && error.status === 404) {
    return 'This is no longer available.';
  }
  return 'Something went wrong on our end. Please try again.';
}
