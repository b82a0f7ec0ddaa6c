import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import get from 'lodash/get.js';
import unset from 'lodash/unset.js';
import type { z } from 'zod';

/** Validates with Zod. A null field or an empty query parameter that the schema refuses is absent. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validate = validatorCompiler(route);
  const emptyValue = route.httpPart === 'querystring' ? '' : null;

  return (data: unknown) => {
    const result = route.schema.safeParse(data);
    if (result.success) return { value: result.data };

    for (const { path } of result.error.issues) {
      if (get(data, path) === emptyValue) unset(data, path);
    }
    return validate(data);
  };
};
