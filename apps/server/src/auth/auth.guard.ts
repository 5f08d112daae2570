import type { Role } from '@dpr/domain/wire/account';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  ENDPOINT_SPEC,
  type Caller,
  type CallerRequest,
  type EndpointSpec,
} from '../common/endpoint.js';
import { RateLimit } from '../common/rate-limit.js';
import { Refusal } from '../common/refusal.js';
import { SessionsService } from './sessions.service.js';

export function requireRole(caller: Caller, role: Role | 'user'): void {
  if (role !== 'user' && caller.role !== role) {
    throw new Refusal('wrong_role', `Only a ${role} can do this.`);
  }
}

/** Guards every route. One that declares nothing needs a token. */
@Injectable()
export class AuthGuard implements CanActivate {
  private readonly limit = new RateLimit('requests', { count: 150, seconds: 1 });

  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const spec = this.reflector.get<EndpointSpec | undefined>(ENDPOINT_SPEC, context.getHandler());
    const allowed = spec?.for ?? 'user';
    if (allowed === 'anyone') return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await this.sessions.identify(token);
    await this.limit.take(request.caller.id);
    requireRole(request.caller, allowed);
    return true;
  }
}
