import { fileURLToPath } from 'node:url';
import { findFreePort, type RunningProcess, startProcess } from './processes';

const MAIN_PATH = fileURLToPath(new URL('../../../backend/dist/main.js', import.meta.url));

export interface ProductionServer extends RunningProcess {
  origin: string;
}

/**
 * Runs the output of `npm run build` on loopback, with `settings` as its whole environment.
 * `PORT` defaults to a free port, and `SMS_GATEWAY_URL` to an address at which every SMS fails.
 */
export async function startProductionServer(
  settings: NodeJS.ProcessEnv,
): Promise<ProductionServer> {
  const port = settings.PORT ?? String(await findFreePort());
  const origin = `http://127.0.0.1:${port}`;
  const serverProcess = await startProcess(process.execPath, ['--enable-source-maps', MAIN_PATH], {
    readyText: `Server listening at ${origin}`,
    environment: {
      PORT: port,
      SMS_GATEWAY_URL: `${origin}/no-gateway?to={phone}&text={text}`,
      ...settings,
      // `readyText` is logged at this level.
      LOG_LEVEL: 'info',
    },
  });
  return { ...serverProcess, origin };
}
