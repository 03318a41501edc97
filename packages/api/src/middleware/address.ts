import type { Context } from "hono";

/** The second argument of `app.fetch`: the address at the other end of the socket. */
export interface Connection {
  Bindings: { peerAddress?: string } | undefined;
}

/**
 * Each trusted proxy appends the address that it heard from, so only that many entries from the
 * right of X-Forwarded-For can be believed. The rest is whatever the client wrote.
 */
export function senderAddress(c: Context<Connection>, trustedProxies: number): string {
  const peer = c.env?.peerAddress ?? "in process";
  if (trustedProxies === 0) return peer;
  return c.req.header("X-Forwarded-For")?.split(",").at(-trustedProxies)?.trim() || peer;
}
