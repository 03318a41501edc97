import { parseArgs } from "node:util";
import { createApp } from "../app";
import { readConfig } from "../config";
import { openDatabase } from "../db/open";
import { seedSamples } from "../samples/seed";
import { loadStarter } from "../services/catalogue/starter";
import { forgetGuestKeys, GUEST_KEY_KEPT_MS } from "../services/report-spacing";
import { runMain } from "./main";
import { acceptCommands } from "./operator";

/** How long requests under way get to finish; Docker waits ten seconds before it kills. */
const SHUTDOWN_GRACE_MS = 8000;
/** A phone with one bar of signal can stall for a while in the middle of an upload. */
const IDLE_TIMEOUT_SEC = 60;

await runMain(async () => {
  const { values: options } = parseArgs({
    options: { web: { type: "string" }, samples: { type: "boolean" } },
  });
  const config = readConfig(process.env, options);
  const { db, close } = await openDatabase(config);
  await loadStarter(db);
  const samples = options.samples ? await seedSamples({ db, now: new Date() }) : undefined;

  const app = createApp({ ...config, db, samples, webDir: options.web });
  const closeChannel = config.databaseUrl ? undefined : await acceptCommands(db, config.dataDir);
  const server = Bun.serve({
    hostname: config.host,
    port: config.port,
    idleTimeout: IDLE_TIMEOUT_SEC,
    development: false,
    reusePort: false,
    fetch: (request, server) =>
      app.fetch(request, { peerAddress: server.requestIP(request)?.address }),
  });
  // Should the database be away, the next sweep takes what this one left.
  const sweep = () => forgetGuestKeys({ db, now: new Date() }).catch(() => {});
  await sweep();
  const sweeping = setInterval(sweep, GUEST_KEY_KEPT_MS);
  const stopRequested = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  const storage = config.databaseUrl ? "PostgreSQL" : `the embedded database in ${config.dataDir}`;
  console.log(`Listening on ${server.url.origin}, with ${storage}`);

  await stopRequested;
  console.log("Stopping");
  clearInterval(sweeping);
  const drained = Promise.all([server.stop(), closeChannel?.()]);
  await Promise.race([drained, Bun.sleep(SHUTDOWN_GRACE_MS)]);
  await close();
  process.exit(0);
});
