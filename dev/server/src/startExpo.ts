import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import qrcode from 'qrcode-terminal';
import { API_PORT, EXPO_PORT } from './devSettings';

/** Starts Metro for `dev/app`, reachable by phones at `lanAddress`. */
export function startExpo(lanAddress: string): ChildProcess {
  // In a terminal, Expo prints the QR code itself.
  if (!process.stdout.isTTY) qrcode.generate(`exp://${lanAddress}:${EXPO_PORT}`, { small: true });

  return fork(
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    ['start', '--go', '--port', String(EXPO_PORT)],
    {
      cwd: new URL('../../app', import.meta.url),
      execArgv: [],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  );
}
