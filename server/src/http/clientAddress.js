import { isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';

/** Returns `getClientAddress(honoContext)` for a server behind `trustedProxyCount` proxies. */
export function createClientAddressReader(trustedProxyCount) {
  return function getClientAddress(honoContext) {
    const socketAddress = getConnInfo(honoContext).remote.address;
    // Each proxy appends the address that it saw; the entries before those are whatever the caller sent.
    const forwardedAddresses = honoContext.req.header('X-Forwarded-For')?.split(',') ?? [];
    const address = [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim();
    return isIP(address) ? address : socketAddress;
  };
}
