import {
  applyDecorators,
  createParamDecorator,
  Param,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import { idSchema, type Role, type User, type Workspace } from '@roomtone/core';
import type { Request } from 'express';
import type { Resource } from './resources';

export const ACCESS_RULE = Symbol('access rule');

export type AccessRule =
  { who: 'anyone' } | { who: 'signed-in' } | { who: 'member'; resource: Resource; roles: Role[] };

export interface Caller extends User {
  sessionId: string;
}

export interface GuardedRequest extends Request {
  caller?: Caller;
  workspaces?: Workspace[];
}

/** Anyone may call. A route with none of these three rules is closed. */
export const Public = () =>
  applyDecorators(SetMetadata(ACCESS_RULE, { who: 'anyone' }), ApiExtension('x-access', { who: 'anyone' }));

/** Any account may call; the route touches only what is the caller's own or open to all. */
export const SignedIn = () =>
  applyDecorators(
    SetMetadata(ACCESS_RULE, { who: 'signed-in' }),
    ApiExtension('x-access', { who: 'signed-in' }),
    ApiBearerAuth(),
  );

/**
 * The route's first path parameter is the id of a `resource`, and the caller must be in a band or venue
 * that holds it, in one of `roles` if any are given.
 */
export const Member = (resource: Resource, ...roles: Role[]) =>
  applyDecorators(
    SetMetadata(ACCESS_RULE, { who: 'member', resource, roles }),
    ApiExtension('x-access', { who: 'member', of: resource.name, roles }),
    ApiBearerAuth(),
  );

const requestOf = (context: ExecutionContext) => context.switchToHttp().getRequest<GuardedRequest>();

/** The signed-in `Caller`. */
export const Me = createParamDecorator((_: unknown, context) => requestOf(context).caller);

/** The `Workspace` through which `@Member` let the caller in, with their role there. */
export const MyWorkspace = createParamDecorator((_: unknown, context) => requestOf(context).workspaces?.[0]);

/** Every such `Workspace`, for a record that several hold. */
export const MyWorkspaces = createParamDecorator((_: unknown, context) => requestOf(context).workspaces);

/** A path parameter that holds an id. */
export const Id = (name = 'id') => Param(name, { schema: idSchema });
