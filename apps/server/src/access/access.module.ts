import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthModule } from '../auth/auth.module';
import { Access } from './access';
import { AccessGuard } from './access.guard';

@Global()
@Module({
  imports: [AuthModule],
  providers: [Access, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [Access],
})
export class AccessModule {}
