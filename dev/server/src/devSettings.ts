import { networkInterfaces } from 'node:os';

export const API_PORT = Number(process.env.PORT || 3000);
export const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);

/** Every interface, so that a phone on the same network can connect. */
export const API_HOST = '0.0.0.0';

/** Returns the address at which a phone reaches this machine. */
export function getLanAddress(): string {
  if (process.env.LAN_ADDRESS) return process.env.LAN_ADDRESS;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}
