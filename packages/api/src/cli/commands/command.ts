import type { z } from "zod";
import type { Context } from "../../services/context";
import { validate } from "../../validate";

export interface Command {
  /** The arguments as the help shows them, such as "USERNAME FACILITY_ID". */
  usage: string;
  /** Without one, the command is for other programs, and the help leaves it out. */
  summary?: string;
  /** Resolves with the text to print. */
  run: (context: Context, args: unknown[]) => Promise<string>;
}

/** `args` is a tuple: strings when typed at a terminal, any JSON when sent by a program. */
export function defineCommand<Args extends z.ZodTuple>(command: {
  usage: string;
  summary?: string;
  args: Args;
  run: (context: Context, args: z.output<Args>) => Promise<string>;
}): Command {
  return { ...command, run: (context, args) => command.run(context, validate(command.args, args)) };
}

/** A skier's words on one line, with nothing in them that a terminal would obey. */
export const quoted = (words: string | null): string =>
  JSON.stringify(words ?? "").replace(/[\p{Cc}\p{Bidi_Control}]/gu, "\uFFFD");
