import { eq } from "drizzle-orm";
import { z } from "zod";
import { users } from "../../db/schema";
import { userIdOf } from "../../services/accounts";
import { defineCommand } from "./command";

export const accountCommands = {
  "remove-account": defineCommand({
    usage: "USERNAME",
    summary: "Delete an account and everything that it wrote",
    args: z.tuple([z.string()]),
    run: async (context, [username]) => {
      await context.db.delete(users).where(eq(users.id, await userIdOf(context, username)));
      return `Removed the account ${username}.`;
    },
  }),
};
