import { accountCommands } from "./accounts";
import type { Command } from "./command";

export const COMMANDS: Record<string, Command> = {
  ...accountCommands,
};
