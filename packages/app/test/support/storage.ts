import { keyValue } from "@/device/keyValue";

/** Fails the next write to the outbox, and none of those that the app makes in the background. */
export function failNextOutboxWrite() {
  const { set } = keyValue;
  keyValue.set = async (key, value) => {
    if (!key.startsWith("outbox:")) return set(key, value);
    keyValue.set = set;
    throw new Error("The disk is full");
  };
}
