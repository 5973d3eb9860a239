import { getConnInfo } from '@hono/node-server/conninfo';
import ipaddr from 'ipaddr.js';

// Providers commonly give one subscriber a whole /56, so a limit on a longer prefix is trivial to evade.
const IPV6_PREFIX_LENGTH = 56;

function normalizeAddress(address) {
  // `process` converts an IPv4-mapped IPv6 address, as a dual-stack socket reports, to IPv4.
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${parsedAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}

/**
 * Returns `getClientAddress(honoContext)` for a server behind `trustedProxyCount` proxies. For an IPv6 client, that
 * function returns the network address.
 */
export function createClientAddressReader(trustedProxyCount) {
  return function getClientAddress(honoContext) {
    const socketAddress = getConnInfo(honoContext).remote.address;
    // Each proxy appends the address that it saw; the entries before those are whatever the caller sent.
    const forwardedAddresses = honoContext.req.header('X-Forwarded-For')?.split(',') ?? [];
    const address = [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim();
    return normalizeAddress(ipaddr.isValid(address) ? address : socketAddress);
  };
}
