import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const newId = (): string => randomUUID();

/** SHA-256, in hexadecimal. */
export const hashText = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
