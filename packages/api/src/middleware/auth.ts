import { Refusal, type Endpoint } from "@ski/shared";
import type { Database } from "../db/database";
import { findToken } from "../services/tokens";

/** A bad token is refused even where none is needed, so a skier never posts as a guest by mistake. */
export async function authenticate(db: Database, { auth }: Endpoint, header: string | undefined) {
  if (auth === "none" || (auth === "optional" && header === undefined)) return null;
  const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
  const found = token && (await findToken(db, token));
  if (!found) throw new Refusal("not_signed_in", "Sign in to do this.");
  return found;
}
