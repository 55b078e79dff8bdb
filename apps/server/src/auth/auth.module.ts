import { Module } from '@nestjs/common';
import { AppLinksController } from './app-links.controller';
import { AuthController } from './auth.controller';
import { AuthRepository } from './auth.repository';
import { AuthService } from './auth.service';

@Module({
  controllers: [AuthController, AppLinksController],
  providers: [AuthService, AuthRepository],
  exports: [AuthService],
})
export class AuthModule {}
