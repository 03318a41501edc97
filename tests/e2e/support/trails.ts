import type { Page } from "@playwright/test";
import type { Catalogue, Position } from "@ski/shared";
import { execFileSync } from "node:child_process";
import { GROUND_COLOURS } from "../../../packages/map/src/look";
import { expect } from "./fixtures";
import { colourOnMap, pressMapAt } from "./map";
import { buttonWith, shown } from "./locators";

const LOAD_CATALOGUE = `
  import { runCommand } from "./packages/api/src/cli/operator";
  import { readConfig } from "./packages/api/src/config";
  const config = readConfig({ DATA_DIR: process.env.E2E_DATA_DIR }, { samples: true });
  await runCommand(config, "load-catalogue", [await Bun.stdin.json()]);
`;

/** An import replaces only its own counties, so one of this name leaves other tests' data alone. */
export const TEST_COUNTY = "Testlän";

/** Loads trails into the running server, as the importer does. */
export function loadCatalogue(catalogue: Catalogue) {
  execFileSync("bun", ["-e", LOAD_CATALOGUE], { input: JSON.stringify(catalogue) });
}

export const searchField = (page: Page) => page.getByRole("textbox", { name: "Town or facility" });

export async function searchFor(page: Page, text: string) {
  await buttonWith(page, "Search town or facility").click();
  await searchField(page).fill(text);
}

/** From the map, by way of Search. Resolves with the facility's card once it lists its trails. */
export async function goToFacility(page: Page, name: string) {
  await searchFor(page, name);
  await buttonWith(page, name).first().click();
  const card = page.getByRole("region", { name });
  await expect(card.getByRole("button", { name: /\d km/ }).first()).toBeVisible();
  return card;
}

/** On the map: waits until the phone has every county's trails for the mode. */
export async function trailsCopied(page: Page) {
  await expect(page.getByRole("radiogroup", { name: "Mode" })).toBeVisible();
  await expect(shown(page, /Downloading trails|not on this phone yet/)).toHaveCount(0);
}

/** Trails reach the map a moment after it has moved, so this waits for something to be there. */
export async function pressMarkAt(page: Page, position: Position) {
  const ground = Object.values(GROUND_COLOURS.light);
  await expect.poll(async () => ground.includes(await colourOnMap(page, position))).toBe(false);
  await pressMapAt(page, position);
}
