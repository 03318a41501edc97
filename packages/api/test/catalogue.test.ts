import { beforeEach, describe, expect, test } from "bun:test";
import { eq } from "drizzle-orm";
import { createApp } from "../src/app";
import { trails } from "../src/db/schema";
import { loadCatalogue } from "../src/services/catalogue/load";
import { loadStarter } from "../src/services/catalogue/starter";
import { outcome, startApi } from "./support/api";
import { at, catalogueOf, facilityOf, trailOf } from "./support/catalogue";

const DALARNA = `/api/trails?county=${encodeURIComponent("Dalarnas län")}`;
let api;
const search = (q) => api.guest("searchFacilities", { query: { q } });

describe("with the starter data", () => {
  test("search and counties answer for the whole country", async () => {
    api = await startApi();
    await loadStarter(api.db);

    const falun = await search("falun");
    expect(falun.items[0]).toMatchObject({ town: "Falun", county: "Dalarnas län" });
    expect(falun.items.map(({ name }) => name)).toContain("Envikens elljusspår");
    expect((await search("OSTERSUND")).items[0].town).toBe("Östersund");
    for (const q of ["Malmö", "Visby", "karlskrona", "Kalmar", "Lund", "Östra Göinge"]) {
      expect(await search(q)).toEqual({ items: [], nextCursor: null, notCovered: true });
    }
    for (const q of ["%", "_", "F_lun", "'; drop table trails; --", "Xyzzy", ""]) {
      expect(await search(q)).toEqual({ items: [], nextCursor: null, notCovered: false });
    }

    const counties = await api.guest("listCounties");
    expect(counties.items).toHaveLength(17);
    const query = { county: "Jämtlands län", kind: "rollerski" };
    const rollerski = await api.guest("listTrails", { query });
    expect(rollerski.items.map(({ geometry }) => geometry)).toEqual([null, null, null]);
    expect(rollerski.facilities.map(({ town }) => town)).toContain("Östersund");

    await loadStarter(api.db);
    expect(await api.guest("listCounties")).toEqual(counties);
  });

  test("an imported county is never overwritten", async () => {
    api = await startApi();
    await loadCatalogue(api.db, catalogueOf("osm", [facilityOf("f")], [trailOf("t", "f")]));
    await loadStarter(api.db);
    const { items } = await api.guest("listTrails", { query: { county: "Dalarnas län" } });
    expect(items.map(({ id }) => id)).toEqual(["t"]);
    expect((await api.guest("listCounties")).items).toHaveLength(17);
  });
});

describe("a county", () => {
  const parking = [{ id: "p", name: null, location: { type: "Point", coordinates: at(5) } }];
  const lugnet = (name) =>
    catalogueOf(
      "osm",
      [facilityOf("f", { name, parking })],
      [trailOf("t", "f", { name: "Milen ".repeat(200) })],
    );
  beforeEach(async () => {
    api = await startApi();
    await loadCatalogue(api.db, lugnet("Lugnet"));
  });

  test("lists its trails with their facilities, as each opens by id", async () => {
    const county = await api.guest("listTrails", { query: { county: "Dalarnas län" } });
    expect(county.facilities).toEqual(lugnet("Lugnet").facilities);
    expect(county.items).toEqual([await api.guest("getTrail", { params: { id: "t" } })]);
    expect(county.items[0]).toMatchObject({ ...lugnet().trails[0], facilityName: "Lugnet" });
    expect((await api.guest("listCounties")).items[0].bounds).toEqual([...at(0), ...at(500)]);
  });

  test("that is unknown is empty, and an unknown trail is not found", async () => {
    expect((await api.guest("listTrails", { query: { county: "%" } })).items).toEqual([]);
    expect(await outcome(api.guest("getTrail", { params: { id: "no" } }))).toBe("not_found");
  });

  test("is compressed, and not sent again to one who has it", async () => {
    const plain = await api.app.request(DALARNA, {}, {});
    const zipped = await api.app.request(DALARNA, { headers: { "Accept-Encoding": "gzip" } }, {});
    expect(zipped.headers.get("Content-Encoding")).toBe("gzip");
    expect(Bun.gunzipSync(await zipped.bytes())).toEqual(await plain.bytes());

    const headers = { "If-None-Match": zipped.headers.get("ETag") };
    const again = await api.app.request(DALARNA, { headers }, {});
    expect([again.status, await again.text()]).toEqual([304, ""]);
  });

  test("shows grooming and imports at once on every server", async () => {
    const servers = [api.app, createApp({ db: api.db })];
    const ask = (path, headers) =>
      Promise.all(servers.map((server) => server.request(path, { headers }, {})));
    const [first, second] = await ask(DALARNA);
    const headers = { "If-None-Match": first.headers.get("ETag") };
    expect(second.headers.get("ETag")).toBe(headers["If-None-Match"]);
    await ask("/api/facilities?q=lugnet");
    const before = await api.guest("listCounties");

    for (const lastTechnique of ["skate", "both"]) {
      const groomed = { lastGroomedAt: api.now(), lastTechnique };
      await api.db.update(trails).set(groomed).where(eq(trails.id, "t"));
      for (const response of await ask(DALARNA, headers)) {
        expect((await response.json()).items[0].lastTechnique).toBe(lastTechnique);
      }
    }
    expect(await api.guest("listCounties")).toEqual(before);

    await loadCatalogue(api.db, lugnet("Riksskidstadion"));
    expect((await api.guest("listCounties")).items[0].version).not.toBe(before.items[0].version);
    for (const response of await ask(DALARNA)) {
      const [trail] = (await response.json()).items;
      expect(trail).toMatchObject({ facilityName: "Riksskidstadion", lastTechnique: "both" });
    }
    for (const response of await ask("/api/facilities?q=riks")) {
      expect((await response.json()).items).toHaveLength(1);
    }
  });
});
