import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ErrorBody } from '@roomtone/core';
import type { Request, Response } from 'express';
import { TooManyRequestsException } from '../common/rate-limits';
import { render } from './views';

const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.|53300)$/;
const CONNECTION_LOST = /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;
const DISK_FAILED = /^(ENOSPC|EDQUOT|EROFS|EIO|EACCES|EPERM|ENOENT|ENOTDIR|EEXIST)$/;
const UNSTORABLE_TEXT = /^(22021|22P05)$/;

function describe(error: unknown): [status: number, body: ErrorBody] {
  if (error instanceof HttpException) {
    const details = error.getResponse();
    const {
      statusCode: _status,
      error: _name,
      ...extra
    } = (typeof details === 'object' ? details : {}) as Record<string, unknown>;
    return [error.getStatus(), { ...extra, message: error.message }];
  }
  const {
    code = '',
    message = '',
    status = 500,
  } = error as { code?: string; message?: string; status?: number };
  if (status === 413) return [413, { message: 'That request is too large' }];
  if (UNSTORABLE_TEXT.test(code)) return [400, { message: 'Text cannot hold a null character' }];
  if (DISK_FAILED.test(code))
    return [503, { message: 'The server cannot use its media storage. Try again soon.' }];
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return [503, { message: 'The server cannot reach its database. Try again soon.' }];
  }
  return status < 500
    ? [status, { message }]
    : [500, { message: 'Something went wrong on the server. Try again.' }];
}

/** Turns every failure into a message fit to show: JSON for the app, a page for a browser. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost) {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const [status, body] = describe(error);
    if (status >= 500 && !(error instanceof HttpException) && !request.socket.destroyed) {
      // The route's pattern, not its address: addresses hold tokens.
      const { path = '' } = (request.route ?? {}) as { path?: string };
      Logger.error(error instanceof Error ? error.stack : error, `${request.method} ${path}`);
    }
    if (response.headersSent) return void response.destroy();
    for (const header of ['Content-Type', 'Content-Length', 'Content-Disposition'])
      response.removeHeader(header);
    if (error instanceof TooManyRequestsException) response.setHeader('Retry-After', error.retryAfterSec);
    response.status(status).setHeader('Cache-Control', 'no-store');
    if (request.accepts(['json', 'html']) === 'html')
      response.send(render('message', { heading: body.message }));
    else response.json(body);
  }
}
