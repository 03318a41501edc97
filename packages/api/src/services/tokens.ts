import { eq, sql } from "drizzle-orm";
import { createHash, randomBytes } from "node:crypto";
import { preparedQuery, type Database } from "../db/database";
import { tokens } from "../db/schema";
import type { Actor, Member } from "./context";

/** For random secrets only, which are too long to guess however fast the hash. */
export const hashSecret = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

export async function issueToken({ db, now, userId }: Actor): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(tokens).values({ hash: hashSecret(token), userId, createdAt: now });
  return token;
}

const tokenByHash = preparedQuery((db) =>
  db
    .select({ userId: tokens.userId, tokenHash: tokens.hash })
    .from(tokens)
    .where(eq(tokens.hash, sql.placeholder("hash")))
    .prepare("token_by_hash"),
);

export async function findToken(db: Database, token: string) {
  const [found] = await tokenByHash(db).execute({ hash: hashSecret(token) });
  return found;
}

export async function revokeToken({ db, tokenHash }: Member): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, tokenHash));
}
