import { z } from "zod";

/** Every error the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  not_signed_in: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  not_groomer: 403,
  not_allowed: 403,
  not_found: 404,
  session_deleted: 404,
  username_taken: 409,
  too_large: 413,
  invalid: 422,
  too_short_to_share: 422,
  report_too_soon: 429,
  throttled: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

const ERROR_CODES = Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]];
export const errorReply = z.object({ code: z.enum(ERROR_CODES), message: z.string() });

/** The API's own "no": thrown by services on the server, and by the client on the phone. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  /** Whether the same request would be refused again. */
  get isFinal(): boolean {
    return ERROR_STATUS[this.code] < 500 && this.code !== "throttled";
  }
}

/** No answer from our API: no network, a timeout, or a proxy or Wi-Fi portal answering instead. */
export class Unreachable extends Error {}

export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.isFinal;
