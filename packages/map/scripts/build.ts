// Bundles the map page into one HTML string, since Android release builds cannot load a page file.
import { build, CryptoHasher, write } from "bun";

const { outputs } = await build({
  entrypoints: [`${import.meta.dir}/../src/page/main.ts`],
  target: "browser",
  format: "iife",
  minify: true,
});
const script = (await outputs[0]!.text())
  .replaceAll("</script", "<\\/script")
  // One character beyond ASCII makes Hermes store the whole page at two bytes a character.
  .replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

const style = `html,body,#map{margin:0;width:100%;height:100%;overflow:hidden}
#map{touch-action:none;user-select:none;-webkit-user-select:none;-webkit-touch-callout:none;-webkit-tap-highlight-color:transparent}`;

const hash = (text: string) => `'sha256-${CryptoHasher.hash("sha256", text, "base64")}'`;
const policy = `default-src 'none'; script-src ${hash(script)}; style-src ${hash(style)}; base-uri 'none'; form-action 'none'`;

const html = `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">
<style>${style}</style></head><body><div id="map"></div><script>${script}</script></body></html>`;

await write(
  `${import.meta.dir}/../dist/page.ts`,
  `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
