// Prints the stage's script. It is a program of its own because Playwright's tests run in Node.
import { build, resolveSync, stdout, write, type BunPlugin } from "bun";

const asWebBuild: BunPlugin = {
  name: "web build",
  setup(bundler) {
    bundler.onResolve({ filter: /^react-native$/ }, () => ({
      path: resolveSync("react-native-web/dist/index.js", import.meta.dir),
    }));
    bundler.onResolve({ filter: /^\.\/Frame$/ }, ({ resolveDir }) => ({
      path: `${resolveDir}/Frame.web.tsx`,
    }));
  },
};

const { outputs } = await build({
  entrypoints: [`${import.meta.dir}/mapStageEntry.tsx`],
  format: "iife",
  define: { "process.env.NODE_ENV": '"production"', global: "window" },
  plugins: [asWebBuild],
});
await write(stdout, await outputs[0]!.text());
