import { ERROR_STATUS, Refusal } from "@ski/shared";

/** The server says that it does not exist, or not for this skier. */
export const isGone = (error: unknown): boolean =>
  error instanceof Refusal && ERROR_STATUS[error.code] === 404;
