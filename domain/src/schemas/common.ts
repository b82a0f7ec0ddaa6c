import { z } from 'zod';

export const LANGUAGES = ['hi', 'mr', 'te', 'gu', 'kn', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const uuidSchema = z.guid().toLowerCase();

/** A catalogue key such as `pigeon_pea` or `cotton-first-weeding`. */
export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9][a-z0-9_-]*$/, 'expected lower-case letters, digits, "_" or "-"');

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

/** A calendar day in Asia/Kolkata, as `YYYY-MM-DD`. */
export const isoDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `expected a date from ${MIN_DATE} to ${MAX_DATE}`,
  );
export type IsoDate = z.infer<typeof isoDateSchema>;

/** An ISO 8601 instant. Responses are UTC with milliseconds. */
export const timestampSchema = z.iso.datetime({ offset: true });
export type Timestamp = z.infer<typeof timestampSchema>;

/** The `updatedAt` of a generated record: the epoch, so that it loses to any edit by the user. */
export const GENERATED_UPDATED_AT: Timestamp = new Date(0).toISOString();

const TIMESTAMP_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d(?:\.\d+)?))?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i;

/** Returns `text` with separators, seconds and a `Z` or `+hh:mm` zone, if it is ISO 8601. */
function normalizeTimestamp(text: string): string {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return text;
  const [, year, month, day, hour, minute, second = '00', zoneHour, zoneMinute = '00'] = match;
  const zone = zoneHour ? `${zoneHour}:${zoneMinute}` : 'Z';
  return `${year}-${month}-${day}T${hour}:${minute}:${second}${zone}`;
}

/** An instant in a request. Seconds and separators are optional; the zone is required. */
export const timestampInputSchema = z
  .string()
  .overwrite(normalizeTimestamp)
  .max(40)
  .check(z.iso.datetime({ offset: true, error: 'expected an ISO 8601 time with Z or an offset' }));

/** Returns the schema of a text in up to six languages, of which English is required. */
export function createLocalizedTextSchema(maxLength: number) {
  const text = z.string().trim().min(1).max(maxLength);
  const translation = text.optional();
  return z.object({
    en: text,
    hi: translation,
    mr: translation,
    te: translation,
    gu: translation,
    kn: translation,
  });
}
export const localizedNameSchema = createLocalizedTextSchema(120);
export const localizedParagraphSchema = createLocalizedTextSchema(1000);
export type LocalizedText = z.infer<typeof localizedNameSchema>;

/** The owner's revision at the record's last change; see `GET /sync`. */
export const revisionSchema = z.int().nonnegative();

export const idParamsSchema = z.object({ id: uuidSchema });

export const MAX_PAGE_SIZE = 500;
export const pageQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
