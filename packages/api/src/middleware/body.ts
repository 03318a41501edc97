import { LIMITS, Refusal } from "@ski/shared";
import type { HonoRequest } from "hono";
import { bodyLimit } from "hono/body-limit";

export const limitBody = bodyLimit({
  maxSize: LIMITS.requestBytes,
  onError: () => {
    throw new Refusal("too_large", `A request may hold at most ${LIMITS.requestBytes} bytes.`);
  },
});

export async function readJson(request: HonoRequest): Promise<unknown> {
  // Tracks, the only large bodies, are compressed already.
  if ((request.header("Content-Encoding") ?? "identity") !== "identity") {
    throw new Refusal("invalid", "Compressed requests are not accepted. Send plain JSON.");
  }
  try {
    return await request.raw.json();
  } catch {
    throw new Refusal("invalid", "The request body must be JSON.");
  }
}
