import { z } from 'zod';
import { removeDigitSeparators } from '../numbers';

export const remoteConfigSchema = z.object({ customerCareNumber: z.string().nullable() });
export type RemoteConfig = z.infer<typeof remoteConfigSchema>;

/** Toll-free numbers and short codes, which do not connect when dialled with a country code. */
const SERVICE_NUMBER_PATTERN = /^(?:\+91|0091)?(18[06]0\d{4,9}|1\d{2,5})$/;

/** A mobile number, or a landline with its area code. */
const SUBSCRIBER_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;

/** Returns the number in `text` in the form that a phone dials, or null when there is none. */
export function parseCareNumberInput(text: string): string | null {
  const digits = removeDigitSeparators(text);
  const serviceNumber = SERVICE_NUMBER_PATTERN.exec(digits)?.[1];
  if (serviceNumber) return serviceNumber;
  const nationalNumber = SUBSCRIBER_NUMBER_PATTERN.exec(digits)?.[1];
  return nationalNumber ? `+91${nationalNumber}` : null;
}

/** The body of `PUT /admin/config`. A null or blank number removes the call row from the app. */
export const remoteConfigInputSchema = z.object({
  customerCareNumber: z
    .string()
    .trim()
    .max(40)
    .refine(
      (text) => text === '' || parseCareNumberInput(text) !== null,
      'expected an Indian mobile number, a landline with its area code or a toll-free number',
    )
    .transform(parseCareNumberInput)
    .nullable(),
});
