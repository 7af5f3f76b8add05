import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Validates a response and strips its undeclared fields with a compiled schema. The type provider's
 * serializer uses `z.encode`, which cannot be compiled and is ten times slower on a long list.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  let compiledSchema: z.ZodType | undefined;

  return response => {
    compiledSchema ??= z.compile(schema);
    const { data, error } = compiledSchema.safeParse(response);
    if (error) {
      throw new ResponseSerializationError(method, url, { cause: error });
    }
    return JSON.stringify(data);
  };
};
