import { catalogueCommands } from "./catalogue";
import type { Command } from "./command";
import { groomerCommands } from "./groomers";
import { moderationCommands } from "./moderation";

export const COMMANDS: Record<string, Command> = {
  ...catalogueCommands,
  ...groomerCommands,
  ...moderationCommands,
};
