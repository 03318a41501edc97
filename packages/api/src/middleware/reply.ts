import type { HonoRequest } from "hono";

/** Smaller replies fit in one packet anyway. */
const COMPRESS_FROM_CHARS = 1024;
/** Within a tenth of the default level's size, in under half of its time. */
const GZIP = { level: 1, library: "libdeflate" } as const;

const HEADERS = {
  // Any origin may call: the token travels in a header, so a foreign page has nothing to borrow.
  "Access-Control-Allow-Origin": "*",
  "Cache-Control": "no-store",
  "X-Content-Type-Options": "nosniff",
};
const JSON_HEADERS = { ...HEADERS, "Content-Type": "application/json", Vary: "Accept-Encoding" };
const GZIP_HEADERS = { ...JSON_HEADERS, "Content-Encoding": "gzip" };

export const acceptsGzip = (request: HonoRequest): boolean =>
  /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/.test(request.header("Accept-Encoding") ?? "");

export function reply(request: HonoRequest, status: number, value: unknown): Response {
  if (status === 204) return new Response(null, { status, headers: HEADERS });
  const text = JSON.stringify(value);
  return text.length >= COMPRESS_FROM_CHARS && acceptsGzip(request)
    ? new Response(Bun.gzipSync(text, GZIP), { status, headers: GZIP_HEADERS })
    : new Response(text, { status, headers: JSON_HEADERS });
}
