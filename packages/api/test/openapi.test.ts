import { expect, test } from "bun:test";
import published from "../../../docs/openapi.json";
import { startApi } from "./support/api";

test("docs/openapi.json is current (bun run --cwd packages/api openapi)", async () => {
  const { app } = await startApi();
  expect(await (await app.request("/api/openapi.json")).json()).toEqual(published);
});
