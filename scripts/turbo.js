// Runs Turborepo tasks with the tools' telemetry and network look-ups turned off.
import { spawnSync } from "node:child_process";

const { status } = spawnSync(["turbo", "run", ...process.argv.slice(2)].join(" "), {
  shell: true,
  stdio: "inherit",
  env: {
    ...process.env,
    DO_NOT_TRACK: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    TURBO_TELEMETRY_DISABLED: "1",
  },
});
process.exit(status ?? 1);
