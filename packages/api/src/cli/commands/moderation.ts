import { uuid } from "@ski/shared";
import { z } from "zod";
import { deleteAccount, userIdOf } from "../../services/accounts";
import type { Context } from "../../services/context";
import {
  dismissFlag,
  listFlags,
  removeComment,
  removeReport,
  removeSession,
} from "../../services/moderation";
import { defineCommand, quoted } from "./command";

async function describeFlags(context: Context): Promise<string> {
  const paragraphs = (await listFlags(context)).map((flag) =>
    [
      `flag ${flag.id}  ${flag.createdAt.toISOString()}`,
      `  ${flag.reason}, says ${flag.reporter ?? "a guest"}: ${quoted(flag.note)}`,
      `  ${flag.subject} ${flag.subjectId} by ${flag.author ?? "a guest"}: ${quoted(flag.words)}`,
    ].join("\n"),
  );
  return paragraphs.join("\n\n") || "Nothing is flagged.";
}

const byId = (summary: string, act: (context: Context, id: string) => Promise<void>) =>
  defineCommand({
    usage: "ID",
    summary,
    args: z.tuple([uuid]),
    run: (context, [id]) => act(context, id).then(() => "Done."),
  });

export const moderationCommands = {
  "list-flags": defineCommand({
    usage: "",
    summary: "List what skiers have reported",
    args: z.tuple([]),
    run: describeFlags,
  }),
  "dismiss-flag": byId("Close a flag and keep its subject", dismissFlag),
  "remove-session": byId("Delete a session with its kudos and comments", removeSession),
  "remove-comment": byId("Delete a comment", removeComment),
  "remove-report": byId("Delete a condition report", removeReport),
  "remove-account": defineCommand({
    usage: "USERNAME",
    summary: "Delete an account and everything that it wrote",
    args: z.tuple([z.string()]),
    run: async (context, [username]) => {
      await deleteAccount({ ...context, userId: await userIdOf(context, username) });
      return `Removed the account ${username}.`;
    },
  }),
};
