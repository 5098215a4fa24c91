import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Returns the rate-limit key of a request or socket handshake. Only the last `proxyHops` X-Forwarded-For entries are trusted. */
export function getClientNetwork(request: IncomingMessage, proxyHops: number) {
  const text = proxyAddress(request, (_, hopIndex) => hopIndex < proxyHops);
  // Malformed entries share one key, so that varying them evades no limit.
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  // One IPv6 subscriber holds a whole /64.
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
