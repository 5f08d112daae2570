import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { Refusal } from './refusal.js';

const ISSUES_NAMED = 3;

/** The one check of input, for routes, socket events and operator commands. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  nameOf = (field: string): string | undefined => field,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues.slice(0, ISSUES_NAMED).map(({ path, message }) => {
    const field = nameOf(path.join('.'));
    return field ? `${field}: ${message}` : message;
  });
  throw new Refusal('invalid_input', causes.join('; '));
}

export class ValidationPipe implements PipeTransform {
  transform(input: unknown, { schema, type, data }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return input;
    return validate(
      schema,
      type === 'body' && input === undefined ? {} : input,
      (field) => field || data,
    );
  }
}
