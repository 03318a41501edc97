import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { expect, type Skier } from "./fixtures";
import { straightRun, type installGps } from "./gps";
import { answer, button, field, openTab, shown } from "./locators";

type Gps = Awaited<ReturnType<typeof installGps>>;

/** Leaves room on the clock for a few outings. */
export const AN_HOUR_BEHIND = { behindMs: 3600_000 };

export async function fillSignIn(page: Page, { username, password }) {
  await field(page, "Username").fill(username);
  await field(page, "Password").fill(password);
  await field(page, "Password").press("Enter");
}

/** From the Account tab, as a guest. */
export async function signIn(page: Page, skier: Pick<Skier, "username" | "password">) {
  await button(page, "Sign in").click();
  await fillSignIn(page, skier);
}

export async function signOut(page: Page) {
  await button(page, "Sign out").click();
  await answer(page, "Sign out");
  await expect(shown(page, "You are skiing as a guest")).toBeVisible();
}

/** Leaves a recording of 1 km running. */
export async function startSkiing(page: Page, gps: Gps) {
  await openTab(page, "Record");
  await button(page, "Start recording").click();
  await gps.play(straightRun(1000));
}

export async function skiAndSave(page: Page, gps: Gps, title: string) {
  await startSkiing(page, gps);
  await button(page, "Stop").click();
  await field(page, "Title").fill(title);
  await button(page, "Save private").click();
  await expect(shown(page, "Session saved")).toBeVisible();
}

/** As another phone would. */
export function uploadSession(skier: Skier, title: string, id = randomUUID()) {
  const totals = { startedAt: new Date().toISOString(), movingSec: 900, distanceM: 3000 };
  return skier.call("saveSession", {
    body: { id, title, sport: "skate", visibility: "followers", ...totals },
  });
}

export const titlesOnServer = async (skier: Skier) =>
  (await skier.call("exportAccount", {})).sessions.map(({ title }) => title);
