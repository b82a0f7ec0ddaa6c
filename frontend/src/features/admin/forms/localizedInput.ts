import { type Language, languageSchema, type LocalizedText } from '@ritumitra/domain';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { translateIssue } from '../../../components/forms';
import { i18n } from '../../../i18n';

/** A `LocalizedText` in a form: a missing translation is blank. */
export type LocalizedInput = Record<Language, string>;

export function toLocalizedInput(text?: LocalizedText): LocalizedInput {
  return { en: '', hi: '', mr: '', te: '', gu: '', kn: '', ...text };
}

/** Drops blank translations. An error names its language, because the field shows one at a time. */
export function createLocalizedInputSchema(textSchema: z.ZodType<LocalizedText>) {
  return z.record(languageSchema, z.string()).transform((input, context) => {
    const result = textSchema.safeParse(
      pickBy(input, (text) => text.trim() !== ''),
      { error: (issue) => translateIssue(issue, i18n.t) },
    );
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue(`${i18n.t(`languages.${languageSchema.parse(path[0])}`)}: ${message}`);
    }
    return result.data ?? z.NEVER;
  });
}
