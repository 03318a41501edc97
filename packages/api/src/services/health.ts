import type { ReplyOf } from "@ski/shared";
import { sql } from "drizzle-orm";
import type { Context } from "./context";

export type Samples = ReplyOf<"health">["samples"];

export async function checkHealth({ db }: Context, samples: Samples): Promise<ReplyOf<"health">> {
  await db.execute(sql`select 1`);
  return { status: "ok", samples };
}
