import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** The server answered with an error status. `code` is `unknown` when a proxy wrote the body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly body: unknown;
  readonly retryAfterSeconds: number | null;

  /** `body` is the parsed JSON, and `retryAfter` the header of that name. */
  constructor(status: number, body: unknown, retryAfter: string | null = null) {
    const { data } = errorBodySchema.safeParse(body);
    super(data?.message ?? `The server answered with status ${status}.`);
    this.status = status;
    this.code = data?.code ?? 'unknown';
    this.body = body;
    this.retryAfterSeconds = Number(retryAfter) || null;
  }
}

/** No response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(readonly cause?: unknown) {
    super('The server did not respond.');
  }
}

export function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Whether the same request may succeed later. */
export function isTemporary(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.status >= 500)
  );
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
