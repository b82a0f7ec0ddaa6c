import deburr from 'lodash/deburr.js';
import type { PlaceName } from './appFormat';
import { readRows } from './inputFiles';

interface NameEntry extends PlaceName {
  stateName: string;
  aliases: string[];
}

/** In `names/*.csv`, every cell after `local_name` is an alias. */
function readNameEntries(fileName: string): NameEntry[] {
  return readRows(`names/${fileName}`, ',')
    .slice(1)
    .map(([stateName = '', sourceName = '', correctedName, localName, ...aliases]) => ({
      stateName,
      name: correctedName || sourceName,
      localName: localName || undefined,
      aliases: correctedName ? [sourceName, ...aliases] : aliases,
    }));
}

export const DISTRICT_NAMES = readNameEntries('districts.csv');

/** A town that gives its name to a district shares the district's spelling. */
export const TOWN_NAMES = [...readNameEntries('towns.csv'), ...DISTRICT_NAMES];

export const LOCAL_STATE_NAMES = new Map(
  readRows('names/states.csv', ',').map(([name, localName]) => [name, localName]),
);

/** Returns the entry for a GeoNames name, or the name itself in plain letters when there is none. */
export function resolveName(
  entries: NameEntry[],
  stateName: string,
  sourceName: string,
): NameEntry {
  const name = deburr(sourceName.normalize('NFD'))
    .replace(/\b(district|division)\b/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  const match = entries.find(
    (entry) => entry.stateName === stateName && [entry.name, ...entry.aliases].includes(name),
  );
  return match ?? { stateName, name, aliases: [] };
}
