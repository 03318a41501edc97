// The real API in process, on a database in memory that every test of a run shares.
import { createApp, openMemoryDatabase } from "@ski/api";
import { createApiCaller } from "@ski/shared";
import { sql } from "drizzle-orm";
import { loadCatalogue } from "../../../packages/api/src/services/catalogue/load";
import { issueToken } from "../../../packages/api/src/services/tokens";

const { db } = await openMemoryDatabase();

export const PASSWORD = "a long test password";

export const query = async (text: string) => (await db.execute(sql.raw(text))).rows;

/** 900 m in three minutes: long enough to share with its ends hidden. */
export function outing(startedAt) {
  const fix = (_, i) => ({ t: startedAt + i * 10_000, lat: 61 + i * 45e-5, lon: 14.5, acc: 5 });
  return { track: [Array.from({ length: 19 }, fix)], startedAt, elapsedSec: 180 };
}

export function startServer(now = () => Date.now()) {
  const app = createApp({ db, clock: () => new Date(now()), requestsPerMinute: Infinity });
  const transport = async (url, init) => app.request(url, init, { peerAddress: "192.0.2.1" });
  const callApi = createApiCaller("http://api.test", transport);

  return {
    transport,
    load: (catalogue) => loadCatalogue(db, catalogue),

    async signUp() {
      const username = `test-${crypto.randomUUID().slice(0, 8)}`;
      const body = { username, displayName: username, password: PASSWORD };
      const { user, token } = await callApi("signUp", { body });
      return { user, token, call: (name, input = {}) => callApi(name, input, { token }) };
    },

    /** What signing in answers, without the slow password check. */
    admit: async (user) => ({
      user,
      token: await issueToken({ db, now: new Date(now()), userId: user.id }),
    }),
  };
}
