// Phone tests talk to the real API, with sample data, on a port and in a folder of their own.
const { spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

module.exports = async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), "ski-jest-"));
  const server = spawn("bun", [join(__dirname, "../../../api/src/cli/serve.ts"), "--samples"], {
    env: { ...process.env, PORT: "0", HOST: "127.0.0.1", DATA_DIR: dataDir, DATABASE_URL: "" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.testServer = { server, dataDir };
  process.env.TEST_SERVER_ORIGIN = await new Promise((resolve, reject) => {
    server.on("error", reject).on("exit", () => reject(new Error("The API did not start")));
    server.stdout.on("data", (text) => {
      const origin = /http:\/\/[\d.]+:\d+/.exec(text);
      if (origin) resolve(origin[0]);
    });
  });
};
