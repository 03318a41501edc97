import {
  ENDPOINTS,
  splitRoute,
  type Endpoint,
  type EndpointName,
  type InputOf,
  type ReplyOf,
} from "./endpoints";
import { errorReply, Refusal, Unreachable } from "./errors";

const BASE_TIMEOUT_MS = 20_000;
/** One bar of signal manages a few kilobytes a second, so an upload gets time for its size. */
const SLOWEST_BYTES_PER_MS = 2;

export interface CallOptions {
  token?: string | null;
  timeoutMs?: number;
}

export type CallApi = <Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options?: CallOptions,
) => Promise<ReplyOf<Name>>;

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

type Transport = (url: string, init: RequestInit) => Promise<Response>;

function fillPath(path: string, { params = {}, query = {} }: AnyInput): string {
  const filled = path.replace(/\{(\w+)\}/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ""),
  );
  const search = new URLSearchParams();
  for (const [key, value] of Object.entries(query)) {
    const text = String(value ?? "");
    if (text) search.set(key, text);
  }
  const searchText = search.toString();
  return searchText ? `${filled}?${searchText}` : filled;
}

/** A call resolves with the reply, or throws `Refusal` or `Unreachable`. */
export function createApiCaller(
  origin: string,
  transport: Transport = (url, init) => fetch(url, init),
): CallApi {
  return async (name, input, { token, timeoutMs } = {}) => {
    const endpoint: Endpoint = ENDPOINTS[name];
    const { method, path } = splitRoute(endpoint);
    const request = input as AnyInput;
    const body = request.body === undefined ? undefined : JSON.stringify(request.body);
    const allowedMs = timeoutMs ?? BASE_TIMEOUT_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS;

    let status: number;
    let reply: unknown;
    try {
      const response = await transport(`${origin}/api${fillPath(path, request)}`, {
        method,
        body,
        headers: {
          ...(body && { "Content-Type": "application/json" }),
          ...(token && endpoint.auth !== "none" && { Authorization: `Bearer ${token}` }),
        },
        signal: AbortSignal.timeout(Math.ceil(allowedMs)),
      });
      status = response.status;
      reply = status === 204 ? undefined : await response.json();
    } catch (cause) {
      throw new Unreachable(`No answer to ${endpoint.route}`, { cause });
    }

    // Only the exact status counts, so that a Wi-Fi portal's 200 is never taken for a saved write.
    if (status === successStatus(endpoint)) return reply as ReplyOf<typeof name>;
    const error = errorReply.safeParse(reply);
    if (error.success) throw new Refusal(error.data.code, error.data.message);
    throw new Unreachable(`Unexpected ${status} from ${endpoint.route}`);
  };
}

export function successStatus({ reply, creates }: Endpoint): 200 | 201 | 204 {
  if (!reply) return 204;
  return creates ? 201 : 200;
}
