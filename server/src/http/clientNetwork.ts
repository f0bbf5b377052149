import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';

import type { AppEnv } from './router.js';

/**
 * Returns the client's IPv4 address, or its IPv6 /64 prefix, since one subscriber holds a whole /64.
 * `X-Forwarded-For` is followed only through trusted proxies.
 */
export function getClientNetwork(c: Context<AppEnv>): string {
  const addressText = proxyAddr(c.env.incoming, c.var.dependencies.trustedProxies);
  if (!ipaddr.isValid(addressText)) {
    return 'unknown';
  }
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
