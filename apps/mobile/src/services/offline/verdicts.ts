import { ApiError, isRefusal, UNREACHABLE } from '@/api/errors';

/** Whether our own server said no, and not something in between, such as a proxy. */
export const isVerdict = (error: unknown): error is ApiError =>
  isRefusal(error) && error.message !== UNREACHABLE;

/** Whether our own server broke on this request. When its database or disk is away it says 503 instead. */
export const isServerFault = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 500 && error.message !== UNREACHABLE;

export const isGone = (error: unknown) => isVerdict(error) && (error.status === 404 || error.status === 410);
