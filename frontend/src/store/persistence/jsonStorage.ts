import type { KeyValueStorage } from '../../services/deviceServices';

/** Starts every key. A release that changes a stored shape raises it and migrates the old keys. */
const FORMAT_VERSION_PREFIX = 'v1/';

/** JSON values of one type under a key prefix. */
export class JsonStorage<Value> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    path: string,
  ) {
    this.prefix = `${FORMAT_VERSION_PREFIX}${path}/`;
  }

  async read(name: string): Promise<Value | undefined> {
    return (await this.readKeys([this.prefix + name]))[name];
  }

  async readAll(): Promise<Record<string, Value>> {
    const names = await this.listNames();
    return names.length > 0 ? this.readKeys(names.map((name) => this.prefix + name)) : {};
  }

  async listNames(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async write(valuesByName: Record<string, Value>): Promise<void> {
    const entries = Object.entries(valuesByName);
    if (entries.length === 0) return;
    await this.storage.multiSet(
      entries.map(([name, value]) => [this.prefix + name, JSON.stringify(value)]),
    );
  }

  async delete(names: string[]): Promise<void> {
    if (names.length > 0) await this.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.delete(await this.listNames());
  }

  private async readKeys(keys: string[]): Promise<Record<string, Value>> {
    const valuesByName: Record<string, Value> = {};
    for (const [key, json] of await this.storage.multiGet(keys)) {
      if (json !== null) valuesByName[key.slice(this.prefix.length)] = JSON.parse(json) as Value;
    }
    return valuesByName;
  }
}
