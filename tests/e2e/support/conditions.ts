import type { Page } from "@playwright/test";
import type { CallApi } from "@ski/shared";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { button, chip } from "./locators";

/** Runs an operator command against the server of the tests, as `npm run admin` does. */
export const admin = (...words: string[]) =>
  execFileSync("bun", ["packages/api/src/cli/admin.ts", "--samples", ...words], {
    env: { ...process.env, DATA_DIR: process.env.E2E_DATA_DIR, DATABASE_URL: "" },
    encoding: "utf8",
  });

/** A facility of the starter catalogue. Tests share a server, so each writes to its own trails. */
export async function starterFacility(api: CallApi, name: string) {
  const { items } = await api("searchFacilities", { query: { q: name } });
  const facility = items.find((found) => found.name === name);
  const county = await api("listTrails", { query: { county: facility.county, kind: "ski" } });
  return { ...facility, trails: county.items.filter((trail) => trail.facilityId === facility.id) };
}

export function fileReport(call: CallApi, trailId: string, { minutesAgo = 0, ...observed } = {}) {
  const createdAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return call("addReport", {
    body: { id: randomUUID(), trailId, mode: "ski", rating: "fair", createdAt, ...observed },
  });
}

export const reportCards = (page: Page) =>
  page.getByRole("list", { name: "Latest reports" }).getByRole("listitem");

export async function reportInTwoTaps(page: Page, condition: string) {
  await chip(page, condition).click();
  await button(page, "Save").click();
}
