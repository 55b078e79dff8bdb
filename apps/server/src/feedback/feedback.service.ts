import { Injectable, type OnModuleInit } from '@nestjs/common';
import { joinDetails, wallClock } from '@roomtone/core';
import { z } from 'zod';
import { AdminCommands } from '../common/admin-commands';
import { RateLimits, type RateLimit } from '../common/rate-limits';
import { FeedbackRepository, type FeedbackEntry } from './feedback.repository';

const PER_PERSON: RateLimit = { counts: 'feature requests', max: 20, perMinutes: 60 };

const BAD_COUNT = 'The count must be a whole number, 1 or more';
const countSchema = z.coerce.number(BAD_COUNT).int(BAD_COUNT).min(1, BAD_COUNT).default(50);

function printed({ createdAt, displayName, email, text }: FeedbackEntry): string {
  const { day, time } = wallClock(createdAt, 'UTC');
  const heading = joinDetails(`${day} ${time} UTC`, email ? `${displayName} <${email}>` : 'Deleted account');
  return `${heading}\n${text.replace(/^/gm, '  ')}`;
}

@Injectable()
export class FeedbackService implements OnModuleInit {
  constructor(
    private readonly feedback: FeedbackRepository,
    private readonly limits: RateLimits,
    private readonly commands: AdminCommands,
  ) {}

  onModuleInit() {
    this.commands.add({
      name: 'feedback',
      usage: '[count]: prints the newest feature requests, 50 unless told',
      run: async ([count]) => {
        const entries = await this.feedback.newest(countSchema.parse(count));
        return entries.map(printed).join('\n\n') || 'No feature requests yet.';
      },
    });
  }

  async add(userId: string, text: string): Promise<void> {
    await this.limits.spend(PER_PERSON, userId);
    await this.feedback.add(userId, text);
  }
}
