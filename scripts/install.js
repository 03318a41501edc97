// Installs the workspace with Bun, using only Node and npm. Does nothing while the lockfile is
// the one last installed, so that every command can start with it.
import { execSync } from "node:child_process";
import { copyFileSync, existsSync, readFileSync } from "node:fs";

const INSTALLED_LOCK = "node_modules/.installed.lock";

const isCurrent =
  existsSync(INSTALLED_LOCK) && readFileSync(INSTALLED_LOCK).equals(readFileSync("bun.lock"));

if (!isCurrent) {
  const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"));
  // Progress goes to stderr: some commands print JSON on stdout.
  execSync(`npx --yes ${packageManager} install --frozen-lockfile`, { stdio: ["ignore", 2, 2] });
  copyFileSync("bun.lock", INSTALLED_LOCK);
}
