import { networkInterfaces } from 'node:os';

/** Returns PUBLIC_URL, or this computer's address on the local network, so that links open on a phone too. */
export function getDevPublicUrl(port) {
  const addresses = Object.values(networkInterfaces()).flat();
  const hostname = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
  return process.env.PUBLIC_URL ?? `http://${hostname}:${port}`;
}
