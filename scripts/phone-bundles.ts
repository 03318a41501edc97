// Exports the Android and iOS release bundles, and checks what a phone would be sent.
import { $, Glob } from "bun";

const MAX_BYTECODE_MB = 7;
/** The simulated ski and the sample sign-ins are for trying the web build, and nothing else. */
const WEB_ONLY = ["Simulate a ski", "sample-password"];

// The Hermes compiler ships no Linux build for Arm.
const hasCompiler = !(process.platform === "linux" && process.arch === "arm64");
await $`node scripts/turbo.js export:phones ${hasCompiler ? [] : ["--", "--no-bytecode"]}`;

for (const platform of ["android", "ios"]) {
  const [path] = new Glob(`packages/app/dist/phones/_expo/static/js/${platform}/*`).scanSync();
  if (!path) throw new Error(`The export made no ${platform} bundle.`);
  const bundle = Buffer.from(await Bun.file(path).arrayBuffer());
  const megabytes = bundle.length / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BYTECODE_MB) throw new Error(`That is over ${MAX_BYTECODE_MB} MB.`);
  const leaked = WEB_ONLY.filter((name) => bundle.includes(name));
  if (leaked.length > 0) throw new Error(`The ${platform} bundle holds ${leaked.join(", ")}.`);
}
