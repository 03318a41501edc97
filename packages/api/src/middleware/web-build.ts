import { Glob } from "bun";
import type { Handler } from "hono";
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from "hono/compress";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { acceptsGzip } from "./reply";

/** Expo names these after their content, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const ASSET_FOLDER = /^\/(_expo|assets)\//;

/** Serves the files that are in `directory` at start. Any other path is a screen of the app. */
export function serveWebBuild(directory: string): Handler {
  if (!existsSync(join(directory, "index.html"))) {
    throw new Error(`There is no web build in ${directory}. Run "npm run build:web" first.`);
  }
  const names = new Glob("**").scanSync({ cwd: directory, dot: true });
  const paths = new Set([...names].map((name) => `/${name.replaceAll("\\", "/")}`));
  const gzipped = new Map<string, Uint8Array<ArrayBuffer>>();

  return async (c) => {
    const asked = c.req.path.replaceAll("%40", "@");
    if (!paths.has(asked) && ASSET_FOLDER.test(asked)) return c.notFound();
    const path = paths.has(asked) ? asked : "/index.html";
    const file = Bun.file(join(directory, path));
    const headers = {
      "Content-Type": file.type,
      "Cache-Control": HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache",
      "X-Content-Type-Options": "nosniff",
      ETag: `W/"${file.size}-${file.lastModified}"`,
      Vary: "Accept-Encoding",
    };
    if (c.req.header("If-None-Match") === headers.ETag) return c.body(null, 304, headers);
    if (!acceptsGzip(c.req) || !COMPRESSIBLE_CONTENT_TYPE_REGEX.test(file.type)) {
      return new Response(file, { headers });
    }
    const key = path + headers.ETag;
    const bytes = gzipped.get(key) ?? Bun.gzipSync(await file.bytes());
    gzipped.set(key, bytes);
    return c.body(bytes, 200, { ...headers, "Content-Encoding": "gzip" });
  };
}
