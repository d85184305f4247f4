import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/**
 * Returns the address that connected to the outermost of `trustedProxyCount` proxies. Each proxy
 * appends its peer to X-Forwarded-For, so any entry before theirs is the client's own text.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  // A request that is dispatched in process has no socket.
  const peerAddress = (context.env as HttpBindings | undefined)?.incoming.socket.remoteAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const address = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount) ?? peerAddress;
  return address?.trim() ?? 'unknown';
}
