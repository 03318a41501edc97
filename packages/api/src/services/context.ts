import type { Database } from "../db/database";
import type { Throttle } from "../middleware/throttle";

/** What every service needs. `now` is read once per request or command. */
export interface Context {
  db: Database;
  now: Date;
}

/** A signed-in skier on whose behalf a service acts. */
export interface Actor extends Context {
  userId: string;
}

/** Whoever sent a request. `address` is for `throttle` alone: it is never stored or logged. */
export interface Visitor extends Context {
  userId: string | null;
  address: string;
  throttle: Throttle;
}

export interface Member extends Visitor {
  userId: string;
  tokenHash: string;
}
