import { catalogueCommands } from "./catalogue";
import type { Command } from "./command";
import { moderationCommands } from "./moderation";

export const COMMANDS: Record<string, Command> = {
  ...catalogueCommands,
  ...moderationCommands,
};
