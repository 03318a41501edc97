import { newId } from "@/device/crypto";
import { files } from "@/device/files";

const PATH = "install/secret-v1";

let reading: Promise<string> | undefined;

async function readOrMake(): Promise<string> {
  const stored = await files.readText(PATH);
  if (stored) return stored;
  const secret = newId();
  await files.write(PATH, secret);
  return secret;
}

/**
 * Random, made once per install, and never sent. It must not change: sessions hidden with
 * different secrets could be laid over each other to narrow down a start.
 */
export function installSecret(): Promise<string> {
  reading ??= readOrMake().finally(() => (reading = undefined));
  return reading;
}
