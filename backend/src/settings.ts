import { LANGUAGES } from '@ritumitra/domain';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65535);

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `expected an address such as ${example}`, abort: true });
}

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^mysql$/, 'mysql://user:password@host:3306/database').refine(
    (url) => new URL(url).pathname.length > 1,
    'expected a database name after the host',
  ),
  PORT: portSchema.default(3000),
  HOST: z.string().default('127.0.0.1'),
  PHOTO_DIRECTORY: z.string().default('photos'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']))
    .default('info'),
  FORECAST_FEED_URL: createUrlSchema(/^https?$/, 'http://host:8080').optional(),
  REDIS_URL: createUrlSchema(/^rediss?$/, 'redis://host:6379').optional(),
  TRUST_PROXY: z
    .union(
      [z.stringbool(), createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))],
      'expected true, false or comma-separated proxy addresses',
    )
    .default(false),
  RATE_LIMIT_ALLOWLIST: createListSchema(
    z.union([z.ipv4(), z.ipv6()], 'expected comma-separated IP addresses'),
  ).default([]),
  METRICS_PORT: portSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

const serverSettingsSchema = settingsSchema.extend({
  SMS_GATEWAY_URL: createUrlSchema(/^https?$/, 'https://host/send?to={phone}&text={text}')
    .includes('{phone}')
    .includes('{text}')
    // `fetch` refuses such an address with an error that quotes it.
    .refine(
      (url) => new URL(url).username + new URL(url).password === '',
      'expected credentials in the query, not before the host',
    ),
});

/** Returns the settings that the admin commands need. Throws naming each invalid one. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** Returns those settings and the SMS gateway's. Throws naming each invalid one. */
export function readServerSettings(environment: NodeJS.ProcessEnv) {
  const { SMS_GATEWAY_URL, ...settings } = parseEnvironment(serverSettingsSchema, environment);
  const templateIds = Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      environment[`SMS_TEMPLATE_ID_${language.toUpperCase()}`]?.trim(),
    ]),
  );
  return { ...settings, smsGateway: { urlTemplate: SMS_GATEWAY_URL, templateIds } };
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** A blank variable counts as unset. Values are never quoted, because they hold credentials. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(pickBy(mapValues(environment, (value) => value?.trim())));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `Invalid setting ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new Error(lines.join('\n'));
}
