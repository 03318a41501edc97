import { Refusal } from "@ski/shared";
import { join, resolve } from "node:path";
import { z } from "zod";
import { validate } from "./validate";

export const DEFAULT_REQUESTS_PER_MINUTE = 6000;

const wholeNumber = z.coerce.number("must be a whole number").int().min(0);

const environment = z.object({
  PORT: wholeNumber.max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  TRUSTED_PROXIES: wholeNumber.max(10).default(0),
  REQUESTS_PER_MINUTE: wholeNumber.min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
});

export type Config = ReturnType<typeof readConfig>;

/** Sample data has a directory of its own, so that a real server can never show it. */
export function readConfig(env: Record<string, string | undefined>, { samples = false } = {}) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const settings = validate(environment, given);
  if (samples && settings.DATABASE_URL) {
    throw new Refusal("invalid", "Sample data never goes into PostgreSQL. Unset DATABASE_URL.");
  }
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(samples ? join(settings.DATA_DIR, "samples") : settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  };
}
