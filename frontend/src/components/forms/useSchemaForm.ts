import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { translateIssue } from './formSchemas';

/** Returns a form that validates with `schema` and translates its errors. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(issue, t) }),
  });
}
