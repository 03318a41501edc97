import {
  ENDPOINTS,
  splitRoute,
  successStatus,
  type Endpoint,
  type EndpointName,
  type ReplyOf,
  type ValidInputOf,
} from "@ski/shared";
import type { Hono } from "hono";
import type { Database } from "../db/database";
import { senderAddress, type Connection } from "../middleware/address";
import { authenticate } from "../middleware/auth";
import { limitBody, readJson } from "../middleware/body";
import { reply, type JsonStream, type PreparedReply } from "../middleware/reply";
import { Throttle } from "../middleware/throttle";
import type { Member, Visitor } from "../services/context";
import { validate } from "../validate";

type CallerOf<Name extends EndpointName> = (typeof ENDPOINTS)[Name] extends { auth: string }
  ? Visitor
  : Member;

export type Bind = <Name extends EndpointName>(
  name: Name,
  handle: (
    caller: CallerOf<Name>,
    input: ValidInputOf<Name>,
  ) => Promise<ReplyOf<Name> | JsonStream | PreparedReply<ReplyOf<Name>>>,
) => void;

export interface BinderOptions {
  db: Database;
  clock: () => Date;
  /** How many reverse proxies stand in front of the server. */
  trustedProxies: number;
  /** Per account, and per address for guests. */
  requestsPerMinute: number;
}

/** Turns an entry of `ENDPOINTS` into a route that authenticates, throttles and validates. */
export function createBinder(app: Hono<Connection>, options: BinderOptions): Bind {
  const { db, clock, trustedProxies, requestsPerMinute } = options;
  const throttle = new Throttle(clock);
  const anyRequest = { limit: requestsPerMinute, windowMs: 60_000 };

  return (name, handle) => {
    const endpoint: Endpoint = ENDPOINTS[name];
    const { method, path } = splitRoute(endpoint);
    const honoPath = `/api${path.replace(/\{(\w+)\}/g, ":$1")}`;

    if (endpoint.body) app.on(method, honoPath, limitBody);
    app.on(method, honoPath, async (c) => {
      const address = senderAddress(c, trustedProxies);
      const token = await authenticate(db, endpoint, c.req.header("Authorization"));
      throttle.spend(anyRequest, token?.userId ?? address);

      const caller = { db, now: clock(), address, throttle, userId: null, ...token };
      const input = {
        params: endpoint.params && validate(endpoint.params, c.req.param()),
        query: endpoint.query && validate(endpoint.query, c.req.query()),
        body: endpoint.body && validate(endpoint.body, await readJson(c.req)),
      };
      // The table that gives these their types is the one that they were just checked against.
      const result = await handle(
        caller as CallerOf<typeof name>,
        input as ValidInputOf<typeof name>,
      );
      return reply(c.req, successStatus(endpoint), result);
    });
  };
}
