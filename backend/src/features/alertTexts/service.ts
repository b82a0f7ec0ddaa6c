// An alert keeps the catalogue's texts as they were when it was raised. In six languages they are
// most of its size, so each distinct text is stored once, under its hash, and alerts refer to it.
import { hash } from 'node:crypto';
import type { Alert, CalculationInputs, LocalizedText } from '@ritumitra/domain';
import isObject from 'lodash/isObject.js';
import mapValues from 'lodash/mapValues.js';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../common/database';
import { findTexts, insertMissingTexts } from './repository';

/** 132 bits of the hash. */
const TEXT_ID_LENGTH = 22;

/** Several times the number of texts in the seeded catalogue. */
const MAX_CACHED_TEXTS = 5000;

type WithInputs<Item, Inputs> = Omit<Item, 'calculationInputs'> & { calculationInputs: Inputs };

const idsByText = new WeakMap<LocalizedText, string>();
const textCache = new LRUCache<string, LocalizedText>({ max: MAX_CACHED_TEXTS });

const isText = (value: object): value is LocalizedText => 'en' in value;
const isReference = (value: object): value is { textId: string } => 'textId' in value;

/** Stores the texts of `alerts`, and returns each with its inputs as JSON that refers to them. */
export async function storeAlertTexts<Item extends Pick<Alert, 'calculationInputs'>>(
  transaction: Database,
  alerts: Item[],
): Promise<WithInputs<Item, string>[]> {
  const textsById = new Map<string, LocalizedText>();
  const rows = alerts.map((alert) => {
    const inputs = replaceObjects(alert.calculationInputs, isText, (text) => {
      const textId = getTextId(text);
      textsById.set(textId, text);
      return { textId };
    });
    return { ...alert, calculationInputs: JSON.stringify(inputs) };
  });
  await insertMissingTexts(transaction, textsById);
  return rows;
}

/** Returns `rows` with the text in place of each reference in their inputs. */
export async function restoreAlertTexts<Item extends { calculationInputs: object }>(
  database: Database,
  rows: Item[],
): Promise<WithInputs<Item, CalculationInputs>[]> {
  const textIds = new Set<string>();
  for (const row of rows) {
    replaceObjects(row.calculationInputs, isReference, ({ textId }) => textIds.add(textId));
  }
  const textsById = await loadTexts(database, textIds);
  return rows.map((row) => {
    const inputs = replaceObjects(row.calculationInputs, isReference, ({ textId }) =>
      textsById.get(textId),
    );
    return { ...row, calculationInputs: inputs as CalculationInputs };
  });
}

function getTextId(text: LocalizedText): string {
  const id =
    idsByText.get(text) ??
    hash('sha256', JSON.stringify(text), 'base64url').slice(0, TEXT_ID_LENGTH);
  idsByText.set(text, id);
  return id;
}

async function loadTexts(database: Database, ids: Set<string>) {
  const textsById = new Map([...ids].map((id) => [id, textCache.get(id)]));
  const uncachedIds = [...ids].filter((id) => textsById.get(id) === undefined);
  for (const { id, translations } of await findTexts(database, uncachedIds)) {
    textCache.set(id, translations);
    textsById.set(id, translations);
  }
  return textsById;
}

/** Returns a copy of the JSON `value` with `replace(match)` in place of each matching object. */
function replaceObjects<Match extends object>(
  value: unknown,
  isMatch: (candidate: object) => candidate is Match,
  replace: (match: Match) => unknown,
): unknown {
  if (!isObject(value)) return value;
  if (isMatch(value)) return replace(value);
  const replaceInChild = (child: unknown) => replaceObjects(child, isMatch, replace);
  return Array.isArray(value) ? value.map(replaceInChild) : mapValues(value, replaceInChild);
}
