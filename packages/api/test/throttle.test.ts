import { expect, test } from "bun:test";
import { outcome, startApi } from "./support/api";

test("accounts behind one address are throttled apart, for a minute", async () => {
  const api = await startApi({ requestsPerMinute: 2 });
  const [asa, bo] = [await api.signUp("asa"), await api.signUp("bosse")];
  const outcomes = [];
  for (const skier of [asa, asa, asa, bo]) outcomes.push(await outcome(skier.call("getAccount")));
  expect(outcomes).toEqual(["ok", "ok", "throttled", "ok"]);
  api.advance(60_000);
  expect(await outcome(asa.call("getAccount"))).toBe("ok");
});

test.each([
  ["is ignored by default", 0, ["192.0.2.7", "192.0.2.8"], 429],
  ["tells senders apart behind a trusted proxy", 1, ["192.0.2.7", "192.0.2.8"], 200],
  [
    "is believed only as far as the proxy wrote it",
    1,
    ["192.0.2.1, 192.0.2.7", "192.0.2.2, 192.0.2.7"],
    429,
  ],
  ["is read past two trusted proxies", 2, ["192.0.2.7, 10.0.0.1", "192.0.2.8, 10.0.0.1"], 200],
])("X-Forwarded-For %s", async (_, trustedProxies, headers, secondStatus) => {
  const { app } = await startApi({ requestsPerMinute: 1, trustedProxies });
  const statuses = [];
  for (const header of headers) {
    const response = await app.request("/api/counties", { headers: { "X-Forwarded-For": header } });
    statuses.push(response.status);
  }
  expect(statuses).toEqual([200, secondStatus]);
});
