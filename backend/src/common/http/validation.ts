import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import get from 'lodash/get.js';
import memoize from 'lodash/memoize.js';
import unset from 'lodash/unset.js';
import { z } from 'zod';

/** Compiles a schema on its first use, so that the server starts without compiling them all. */
const getCompiledSchema = memoize((schema: z.ZodType) => z.compile(schema));

/** Validates with Zod. A null field or an empty query parameter that the schema refuses is absent. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validate = validatorCompiler(route);
  const emptyValue = route.httpPart === 'querystring' ? '' : null;

  return (data: unknown) => {
    const result = getCompiledSchema(route.schema).safeParse(data);
    if (result.success) return { value: result.data };

    for (const { path } of result.error.issues) {
      if (get(data, path) === emptyValue) unset(data, path);
    }
    return validate(data);
  };
};

/** Sends only the fields of the response schema, and fails a reply that does not match it. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  return (data: unknown) => JSON.stringify(getCompiledSchema(schema).parse(data));
};
