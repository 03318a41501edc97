import { Refusal } from "@ski/shared";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { DEFAULT_REQUESTS_PER_MINUTE } from "./config";
import type { Database } from "./db/database";
import type { Connection } from "./middleware/address";
import { answerErrors } from "./middleware/errors";
import { reply } from "./middleware/reply";
import { serveWebBuild } from "./middleware/web-build";
import { accountRoutes } from "./routes/accounts";
import { createBinder, type BinderOptions } from "./routes/bind";
import { catalogueRoutes } from "./routes/catalogue";
import { openApiDocument } from "./routes/openapi";
import { peopleRoutes } from "./routes/people";
import { reportRoutes } from "./routes/reports";
import { sessionRoutes } from "./routes/sessions";
import { checkHealth, type Samples } from "./services/health";

export interface AppOptions extends Partial<BinderOptions> {
  db: Database;
  log?: (line: string) => void;
  /** Announced in /health. */
  samples?: Samples;
  /** The app's web build, served at every path outside /api. */
  webDir?: string;
}

/** The whole server but for the socket: `app.request` and `app.fetch` call it in process. */
export function createApp({
  db,
  clock = () => new Date(),
  trustedProxies = 0,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  log = console.error,
  samples,
  webDir,
}: AppOptions): Hono<Connection> {
  const app = new Hono<Connection>();
  const bind = createBinder(app, { db, clock, trustedProxies, requestsPerMinute });

  bind("health", (visitor) => checkHealth(visitor, samples));
  accountRoutes(bind);
  catalogueRoutes(bind);
  sessionRoutes(bind);
  peopleRoutes(bind);
  reportRoutes(bind);

  let document: object | undefined;
  app.get("/api/openapi.json", (c) => reply(c.req, 200, (document ??= openApiDocument())));
  app.options("/api/*", cors({ maxAge: 86_400 }));
  app.all("/api/*", () => {
    throw new Refusal("not_found", "The API has no such route.");
  });
  if (webDir) app.get("*", serveWebBuild(webDir));
  app.onError(answerErrors(log));
  return app;
}
