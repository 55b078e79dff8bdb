import { isRefusal, UNREACHABLE, type ApiError } from '@/api/errors';

/** Whether our own server said no, and not something in between, such as a proxy. */
export const isVerdict = (error: unknown): error is ApiError =>
  isRefusal(error) && error.message !== UNREACHABLE;

export const isGone = (error: unknown) => isVerdict(error) && (error.status === 404 || error.status === 410);
