import { readFileSync } from 'node:fs';
import type { z } from 'zod';

/** Reads the file at `path`, relative to the generator's directory. */
export function readText(path: string): string {
  return readFileSync(new URL(`../${path}`, import.meta.url), 'utf8');
}

export function readJson<Value>(path: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readText(path)));
}

/** Reads a table whose cells are never quoted. */
export function readRows(path: string, separator: string): string[][] {
  return readText(path)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(separator));
}
