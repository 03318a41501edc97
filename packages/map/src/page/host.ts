import { toUint8Array } from "js-base64";
import type { HostMessage, Instruction, PageMessage } from "../messages";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tellHost(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

const openReads = new Map<number, (base64: string | null) => void>();
let readCount = 0;

export async function readBytes(offset: number, length: number): Promise<ArrayBuffer> {
  const id = readCount++;
  const base64 = await new Promise<string | null>((resolve) => {
    openReads.set(id, resolve);
    tellHost({ type: "readBytes", id, offset, length });
  });
  openReads.delete(id);
  if (base64 === null) throw new Error("The host could not read the basemap.");
  return new Uint8Array(toUint8Array(base64)).buffer;
}

export function listenToHost(obey: (instruction: Instruction) => void): void {
  const hear = ({ source, data }: MessageEvent<string>) => {
    // A WebView's messages have no source; in a browser only the embedding page is heard.
    if (source && source !== window.parent) return;
    const message: HostMessage = JSON.parse(data);
    if (message.type === "bytes") openReads.get(message.id)?.(message.base64);
    else obey(message);
  };
  // iOS and browsers dispatch on the window, Android on the document. Capturing hears each once.
  window.addEventListener("message", hear, { capture: true });
  tellHost({ type: "ready" });
}
