import type { HonoRequest } from "hono";
import { promisify } from "node:util";
import zlib from "node:zlib";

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

/** For a reply too large to hold in memory: its JSON text, piece by piece. */
export class JsonStream {
  constructor(readonly pieces: AsyncIterable<string>) {}
}

function streamed(request: HonoRequest, status: number, { pieces }: JsonStream): Response {
  const iterator = pieces[Symbol.asyncIterator]();
  const gzip = acceptsGzip(request);
  const bytes = new ReadableStream({
    async pull(controller) {
      // The cause is dropped because the runtime would log it, query parameters included.
      const piece = await iterator.next().catch(() => {
        throw new Error("A reply was cut short");
      });
      if (piece.done) controller.close();
      else controller.enqueue(Buffer.from(piece.value));
    },
  });
  return gzip
    ? new Response(bytes.pipeThrough(new CompressionStream("gzip")), {
        status,
        headers: GZIP_HEADERS,
      })
    : new Response(bytes, { status, headers: JSON_HEADERS });
}

/** A large public reply, encoded once and sent many times. */
export class PreparedReply<Value> {
  /** Lets a route hold the value to its endpoint's type. */
  declare readonly value: Value;

  private constructor(
    private readonly json: Buffer<ArrayBuffer>,
    private readonly gzipped: Buffer<ArrayBuffer>,
    private readonly etag: string,
  ) {}

  static async of<Value>(value: Value): Promise<PreparedReply<Value>> {
    const json = Buffer.from(JSON.stringify(value));
    const etag = `"${Bun.SHA256.hash(json, "base64url")}"`;
    return new PreparedReply(json, await promisify(zlib.gzip)(json), etag);
  }

  answer(request: HonoRequest): Response {
    // Weak, because the plain and the compressed bytes share it.
    const caching = { ETag: `W/${this.etag}`, "Cache-Control": "no-cache" };
    if (request.header("If-None-Match")?.includes(this.etag)) {
      return new Response(null, { status: 304, headers: { ...JSON_HEADERS, ...caching } });
    }
    return acceptsGzip(request)
      ? new Response(this.gzipped, { headers: { ...GZIP_HEADERS, ...caching } })
      : new Response(this.json, { headers: { ...JSON_HEADERS, ...caching } });
  }
}

export function reply(request: HonoRequest, status: number, value: unknown): Response {
  if (value instanceof PreparedReply) return value.answer(request);
  if (status === 204) return new Response(null, { status, headers: HEADERS });
  if (value instanceof JsonStream) return streamed(request, status, value);
  const text = JSON.stringify(value);
  return text.length >= COMPRESS_FROM_CHARS && acceptsGzip(request)
    ? new Response(Bun.gzipSync(text, GZIP), { status, headers: GZIP_HEADERS })
    : new Response(text, { status, headers: JSON_HEADERS });
}
