import { errorSchema, NOT_ALLOWED } from '@roomtone/core';

export const UNREACHABLE = "Can't reach server";
export const TIMED_OUT = 'The server took too long to answer';

/** A call that failed, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Undefined when no answer came. */
    readonly status?: number,
    /** What is wrong with each field of a refused form. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  static fromAnswer(status: number, body: unknown): ApiError {
    const { message, fields } = errorSchema.safeParse(body).data ?? {};
    if (status === 403) return new ApiError(NOT_ALLOWED, status);
    // An answer without our message comes from something in between, such as a proxy.
    return new ApiError(
      message ?? (status === 413 ? 'That is too large for the server' : UNREACHABLE),
      status,
      fields,
    );
  }
}

export const isUnreachable = (error: unknown) => error instanceof ApiError && error.status === undefined;

/** Whether the server said no to this very request, so that sending it again cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : undefined;
  return status !== undefined && status < 500 && ![401, 408, 429].includes(status);
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong';
