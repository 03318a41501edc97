import { readConfig } from "../config";
import { COMMANDS } from "./commands";
import { runMain } from "./main";
import { runCommand } from "./operator";

const HELP = [
  "Usage: npm run admin -- [--samples] COMMAND",
  "",
  ...Object.entries(COMMANDS).flatMap(([name, { usage, summary }]) =>
    summary ? `  ${`${name} ${usage}`.padEnd(40)}${summary}` : [],
  ),
  "",
  "--samples acts on the sample data of `npm start`.",
].join("\n");

await runMain(async () => {
  const words = process.argv.slice(2);
  const [name = "help", ...args] = words.filter((word) => word !== "--samples");
  if (name === "help" || name === "--help") return console.log(HELP);

  const command = COMMANDS[name];
  if (!command?.summary) throw new Error(`There is no command called ${name}.\n\n${HELP}`);
  const required = command.usage.split(" ").filter((word) => /^[^[]/.test(word));
  if (args.length < required.length) throw new Error(`Usage: ${name} ${command.usage}`);

  const config = readConfig(process.env, { samples: words.includes("--samples") });
  console.log(await runCommand(config, name, args));
});
