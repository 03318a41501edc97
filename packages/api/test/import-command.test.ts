// `npm run import` from end to end, against a running server on the embedded database.
import { afterAll, expect, test } from "bun:test";
import { createApiCaller } from "@ski/shared";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { spawnApi } from "../../../scripts/spawn-api";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";

const IMPORT = join(import.meta.dir, "../../../scripts/import.ts");
const EXTRACT = referencePath("osm/liechtenstein-2024-03-04.osm.pbf");
const folder = mkdtempSync(join(tmpdir(), "import-test-"));
afterAll(() => rmSync(folder, { recursive: true }));

async function runImport(file) {
  const command = [process.execPath, "--no-env-file", IMPORT, file, "--region", "Liechtenstein"];
  const child = Bun.spawn(command, { env: { DATA_DIR: folder }, stderr: "pipe" });
  return {
    code: await child.exited,
    text: (await child.stdout.text()) + (await child.stderr.text()),
  };
}

test.skipIf(!hasReferenceData)(
  "an import shows at once, repeats, and survives a bad file",
  async () => {
    const server = await spawnApi({ DATA_DIR: folder });
    try {
      const call = createApiCaller(server.origin);
      const search = async (q) => (await call("searchFacilities", { query: { q } })).items;
      expect(await search("valuna")).toEqual([]);

      expect(await runImport(EXTRACT)).toEqual({
        code: 0,
        text: expect.stringContaining("21 added"),
      });
      expect(await search("valuna")).toMatchObject([{ town: "Steg", county: "Liechtenstein" }]);
      expect(await search("falun")).not.toEqual([]);
      const counties = await call("listCounties", {});

      expect((await runImport(EXTRACT)).text).toContain(
        "0 added, 0 changed, 21 unchanged, 0 retired",
      );
      const cut = join(folder, "cut.osm.pbf");
      writeFileSync(cut, readFileSync(EXTRACT).subarray(0, 2_000_000));
      expect(await runImport(cut)).toEqual({
        code: 1,
        text: "The file is cut off. Download it again.\n",
      });
      expect(await call("listCounties", {})).toEqual(counties);
    } finally {
      await server.stop();
    }
  },
);
