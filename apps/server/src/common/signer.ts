import { createHmac, timingSafeEqual } from 'node:crypto';
import { ForbiddenException, Injectable } from '@nestjs/common';
import { NOT_ALLOWED } from '@roomtone/core';
import { z } from 'zod';
import { Settings } from '../settings';
import { Clock } from './clock';

const HALF_DAY_SEC = 12 * 60 * 60;

export const signedQuerySchema = z.object({
  expires: z.string().max(20).default(''),
  signature: z.string().max(100).default(''),
});
export type SignedQuery = z.infer<typeof signedQuerySchema>;

/** Vouches for text and addresses with the server's secret. */
@Injectable()
export class Signer {
  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  sign(text: string): string {
    return createHmac('sha256', this.settings.appSecret).update(text).digest('base64url');
  }

  verify(text: string, signature: string): boolean {
    const [expected, given] = [Buffer.from(this.sign(text)), Buffer.from(signature)];
    return expected.length === given.length && timingSafeEqual(expected, given);
  }

  /**
   * An address that needs no bearer token and works for 12 to 24 hours. It stays the same for half a day,
   * so that players and image caches can reuse what they hold.
   */
  signUrl(path: string): string {
    const expires = (Math.floor(this.nowSec() / HALF_DAY_SEC) + 2) * HALF_DAY_SEC;
    return `${this.settings.publicUrl}${path}?expires=${expires}&signature=${this.sign(`${path} ${expires}`)}`;
  }

  requireSignedUrl(path: string, { expires, signature }: SignedQuery): void {
    if (!this.verify(`${path} ${expires}`, signature)) throw new ForbiddenException(NOT_ALLOWED);
    if (Number(expires) < this.nowSec()) throw new ForbiddenException('This address has expired');
  }

  private nowSec(): number {
    return this.clock.now().getTime() / 1000;
  }
}
