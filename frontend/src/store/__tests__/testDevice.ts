import { AxiosError } from 'axios';
import { onTestFinished } from 'vitest';
import {
  createMemorySecureStorage,
  createMemoryStorage,
} from '../../__tests__/support/memoryStorage';
import { cropsApi, removeRecord, saveRecord, selectOutboxEntries, selectTables } from '..';
import { saveSession } from '../persistence/deviceStorage';
import { createRuntime } from '../runtime';

/** The app's real runtime on in-memory storage, connected to `server` by a network that can fail. */
export class TestDevice {
  services = {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    pushChannel: { unregister: async () => {} },
  };

  /** Returns `'request'` or `'reply'` to lose that half of a call. */
  getLoss = () => null;

  constructor(server) {
    this.server = server;
  }

  static async signIn(server, client) {
    const device = new TestDevice(server);
    onTestFinished(() => device.runtime.stop());
    await device.switchUser(client);
    await device.dispatch(cropsApi.endpoints.getCrops.initiate());
    await device.sync();
    return device;
  }

  async switchUser({ token, user }) {
    await saveSession(this.services.secureStorage, { token, user });
    await this.restart();
  }

  async restart() {
    await this.runtime?.stop();
    this.runtime = await createRuntime(this.services, () => {});
    this.runtime.http.defaults.adapter = (config) => this.sendRequest(config);
  }

  async sendRequest(config) {
    const loss = await this.getLoss(config);
    if (loss === 'request') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const { method, url, params: query, data: payload } = config;
    const reply = await this.server.inject({
      method,
      url,
      query,
      payload,
      headers: config.headers.toJSON(),
    });
    if (loss === 'reply') throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);

    const response = { status: reply.statusCode, headers: reply.headers, data: reply.body, config };
    if (reply.statusCode >= 400) throw new AxiosError('refused', undefined, config, null, response);
    return response;
  }

  disconnect() {
    this.getLoss = () => 'request';
  }

  reconnect() {
    this.getLoss = () => null;
    return this.sync();
  }

  sync = () => this.runtime.requestSync();
  dispatch = (action) => this.runtime.store.dispatch(action);
  save = (entity, record) => this.dispatch(saveRecord(entity, record));
  remove = (entity, id) => this.dispatch(removeRecord(entity, id));
  listRecords = (entity) => Object.values(selectTables(this.runtime.store.getState())[entity]);
  listOutbox = () => selectOutboxEntries(this.runtime.store.getState());
}
