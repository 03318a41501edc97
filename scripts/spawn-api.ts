// Starts the real server as a process of its own, for tests and benchmarks.
import { fileURLToPath } from "node:url";

const SERVE = fileURLToPath(new URL("../packages/api/src/cli/serve.ts", import.meta.url));

export interface ApiProcess {
  origin: string;
  /** Everything that it has printed so far. */
  output: () => string;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number>;
}

/**
 * The server sees only `env`, never the caller's own settings, and takes a free port unless one is
 * given. Rejects with the server's output if it exits before it listens.
 */
export function spawnApi(env: Record<string, string>, args: string[] = []): Promise<ApiProcess> {
  const child = Bun.spawn([process.execPath, "--no-env-file", SERVE, ...args], {
    env: { PORT: "0", ...env },
    stderr: "pipe",
  });
  let printed = "";
  const stop = (signal: NodeJS.Signals = "SIGTERM") => (child.kill(signal), child.exited);

  return new Promise((resolve, reject) => {
    const reading = [child.stdout, child.stderr].map(async (stream) => {
      for await (const chunk of stream) {
        printed += Buffer.from(chunk).toString();
        const origin = printed.match(/Listening on (\S+),/)?.[1];
        if (origin) resolve({ origin, output: () => printed, stop });
      }
    });
    void Promise.all(reading).then(() => reject(new Error(printed)));
  });
}
