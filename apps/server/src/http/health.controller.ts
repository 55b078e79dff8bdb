import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../access/rules';
import { Database, sql } from '../database/database';
import { Returns } from './openapi';

@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get('health')
  @Public()
  @Returns(z.object({ status: z.literal('ok') }))
  check() {
    return this.db.one(sql`SELECT 'ok' AS status`);
  }
}
