// Looks at a map through its own messages, so that the page needs no code for tests.
import { expect, type Page } from "@playwright/test";
import type { Camera } from "@ski/map";
import type { Position } from "@ski/shared";
import { byTestId } from "./locators";

const visibleMap = (page: Page) => byTestId(page, "map").last();

/** Waits until the map on screen has drawn all that it was sent, and says what it shows. */
export async function mapDrawn(page: Page): Promise<Camera> {
  const map = visibleMap(page);
  await expect(map).toHaveAttribute("aria-busy", "false");
  return map.locator("iframe").evaluate(
    ({ contentWindow }: HTMLIFrameElement) =>
      new Promise<Camera>((resolve) => {
        window.addEventListener("message", function hear({ source, data }) {
          const message = source === contentWindow && JSON.parse(data);
          if (message.type !== "drawn") return;
          window.removeEventListener("message", hear);
          resolve(message.camera);
        });
        contentWindow.postMessage(JSON.stringify({ type: "scene", changes: {} }), "*");
      }),
  );
}

const northing = (lat: number) => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** Where a longitude and latitude lie on the screen. */
export async function pointOnMap(page: Page, [lon, lat]: Position) {
  const [west, south, east, north] = (await mapDrawn(page)).bounds;
  const box = await visibleMap(page).boundingBox();
  return {
    x: box.x + (box.width * (lon - west)) / (east - west),
    y:
      box.y +
      (box.height * (northing(north) - northing(lat))) / (northing(north) - northing(south)),
  };
}

export async function pressMapAt(page: Page, position: Position) {
  const { x, y } = await pointOnMap(page, position);
  await page.mouse.click(x, y);
}

/** The colour on screen at a place, as `#rrggbb`. */
export async function colourOnMap(page: Page, position: Position): Promise<string> {
  const { x, y } = await pointOnMap(page, position);
  const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  const png = await page.screenshot({ clip });
  return page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext("2d");
      pen.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      const rgb = [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      return `#${rgb.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
    },
    [...png],
  );
}
