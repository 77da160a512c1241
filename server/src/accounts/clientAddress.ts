import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Each trusted proxy appends its peer's IP address to `X-Forwarded-For`, so the client is entry
 * `trustedProxyCount` from the right. The client controls all entries before it.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  // A closed socket has no remote address.
  const socketAddress = getConnInfo(context).remote.address ?? 'closed';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? socketAddress;
}
