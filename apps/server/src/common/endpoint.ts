import type { Role } from '@dpr/domain/wire/account';
import { idSchema } from '@dpr/domain/wire/common';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  RequestMapping,
  RequestMethod,
  SetMetadata,
} from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export interface Caller {
  id: string;
  role: Role;
  /** The hash of the token that was shown. */
  session: string;
}

export type CallerRequest = FastifyRequest & { caller?: Caller };

export interface EndpointSpec {
  /** `anyone` needs no token; `user` is either role. */
  for: Role | 'user' | 'anyone';
  summary: string;
  returns?: z.ZodType;
}

export const ENDPOINT_SPEC = Symbol('endpoint spec');

/** The answer of a command that has nothing to say. */
export type Done = Record<string, never>;
const doneSchema = z.object({});

/** Declares a route, who may call it, and what the API reference says of it. */
export const Endpoint = (
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  spec: EndpointSpec,
): MethodDecorator =>
  applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(200),
    SetMetadata(ENDPOINT_SPEC, spec),
    ApiOperation({
      summary: spec.summary,
      description: `For: ${spec.for}`,
      security: spec.for === 'anyone' ? [] : [{ bearer: [] }],
    }),
    ApiOkResponse({ standardSchema: spec.returns ?? doneSchema }),
  );

export const Who = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<CallerRequest>().caller,
);

export const IdParam = (name = 'id'): ParameterDecorator => Param(name, { schema: idSchema });
