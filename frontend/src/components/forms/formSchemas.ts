import { formatNumber, parseNumberInput, parsePhoneInput } from '@ritumitra/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { i18n } from '../../i18n';

/** Returns the schema of a text input that must hold a number which `numberSchema` accepts. */
export function createNumberInputSchema(numberSchema: z.ZodType<number, number>) {
  return z.string().transform(parseNumberField).pipe(numberSchema);
}

/** As `createNumberInputSchema`, with null for an empty input. */
export function createOptionalNumberInputSchema(numberSchema: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseNumberField(text, context)))
    .pipe(numberSchema.nullable());
}

/** Outputs the number in E.164 form. */
export const phoneFieldSchema = z.string().transform((text, context) => {
  const phone = parsePhoneInput(text);
  if (phone === null) context.addIssue(i18n.t('errors.invalid_phone'));
  return phone ?? z.NEVER;
});

function parseNumberField(text: string, context: z.RefinementCtx): number {
  const value = parseNumberInput(text);
  if (value === null) context.addIssue(describeInvalidNumber(text));
  return value ?? z.NEVER;
}

function describeInvalidNumber(text: string): string {
  if (text.trim() === '') return i18n.t('validation.required');
  return text.includes(',') ? i18n.t('validation.ambiguousComma') : i18n.t('validation.notANumber');
}

/** Returns the translated message of a zod `issue`. */
export function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return t('validation.required');
  if (issue.code === 'too_small') {
    const limit = formatNumber(Number(issue.minimum), 2);
    return issue.origin === 'string'
      ? t('validation.tooShort', { limit })
      : t('validation.tooSmall', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = formatNumber(Number(issue.maximum), 2);
    return issue.origin === 'string'
      ? t('validation.tooLong', { limit })
      : t('validation.tooBig', { limit });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return t('validation.notAnInteger');
  return t('validation.invalid');
}
