import { ERROR_STATUS, Refusal } from "@ski/shared";
import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorHandler } from "hono";
import { routePath } from "hono/route";
import { reply } from "./reply";

const FOREIGN_KEY_VIOLATION = "23503";
/** Lost connections, deadlocks, exhausted resources and shutdowns, as SQLSTATE or socket codes. */
const PASSING_CODE = /^(08|40|53|57|E[A-Z_]+$)/;
/** node-postgres gives these no code. */
const PASSING_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Drizzle's wrapper quotes the query's parameters, which must reach no log or terminal. */
export const withoutQuery = (error: Error): Error =>
  error instanceof DrizzleQueryError && error.cause ? error.cause : error;

const codeOf = (error: Error): string => ("code" in error ? String(error.code) : "");

function refusalFor(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error.name === "AbortError") return new Refusal("invalid", "The request was cut off.");
  if (codeOf(error) === FOREIGN_KEY_VIOLATION) {
    return new Refusal("not_found", "That no longer exists.");
  }
  if (PASSING_CODE.test(codeOf(error)) || PASSING_MESSAGE.test(error.message)) {
    return new Refusal("unavailable", "The server cannot answer just now. Try again shortly.");
  }
  return new Refusal("internal", "Something went wrong on the server.");
}

/** Where it was thrown, without the message: that can quote what a skier sent. */
function framesOf({ stack = "", message }: Error): string {
  const afterMessage = stack.replace(message, "");
  return afterMessage.match(/\n +at .*/g)?.join("") ?? "";
}

export const answerErrors =
  (log: (line: string) => void): ErrorHandler =>
  (thrown, c) => {
    const error = withoutQuery(thrown);
    const { code, message } = refusalFor(error);
    if (ERROR_STATUS[code] >= 500) {
      const frames = code === "internal" ? framesOf(thrown) : "";
      log(`${c.req.method} ${routePath(c)} ${code}: ${error.name} ${codeOf(error)}${frames}`);
    }
    return reply(c.req, ERROR_STATUS[code], { code, message });
  };
