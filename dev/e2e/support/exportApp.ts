// Builds `dev/app` for the browser, into `dev/app/dist`.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
  cwd: new URL('../../app', import.meta.url),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
