import {
  ForbiddenException,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { NOT_ALLOWED } from '@roomtone/core';
import { AuthService } from '../auth/auth.service';
import { Access } from './access';
import { ACCESS_RULE, type AccessRule, type GuardedRequest } from './rules';

/** Applies each route's access rule before its handler runs. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly auth: AuthService,
    private readonly access: Access,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get<AccessRule | undefined>(ACCESS_RULE, context.getHandler());
    if (!rule) throw new ForbiddenException(NOT_ALLOWED);
    if (rule.who === 'anyone') return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await this.auth.identify(token) : undefined;
    if (!request.caller) throw new UnauthorizedException('Sign in to continue');

    if (rule.who === 'member') {
      const [id] = Object.values(request.params);
      request.workspaces = await this.access.require(request.caller.id, rule.resource, id, rule.roles);
    }
    return true;
  }
}
