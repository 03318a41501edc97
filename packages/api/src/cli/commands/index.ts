import type { Command } from "./command";
import { moderationCommands } from "./moderation";

export const COMMANDS: Record<string, Command> = {
  ...moderationCommands,
};
