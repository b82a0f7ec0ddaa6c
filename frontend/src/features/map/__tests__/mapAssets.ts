import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Asset } from 'expo-asset';

// Jest gives every asset the id 1. A test mocks `assets/map` with this module, whose ids are file names.

const MAP_DIRECTORY = join(__dirname, '../../../../assets/map');

export const OVERVIEW_ASSET = 'overview.yaml';

export const TILE_ASSETS = Object.fromEntries(
  readdirSync(MAP_DIRECTORY).map((fileName) => [fileName.replace(/^tile_|\.yaml$/g, ''), fileName]),
);

/** Answers the app's reads of those ids with the committed files. */
export function serveMapFiles() {
  jest.spyOn(Asset, 'fromModule').mockImplementation((fileName) => ({
    downloadAsync: async () => ({ localUri: join(MAP_DIRECTORY, fileName) }),
  }));
  globalThis.fetch = jest.fn(async (path) => ({
    json: async () => JSON.parse(readFileSync(path, 'utf8')),
  }));
}
