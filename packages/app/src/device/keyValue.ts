import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "./types";

export const keyValue: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  async valuesUnder(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length === 0) return [];
    return (await AsyncStorage.multiGet(keys)).flatMap(([, value]) => value ?? []);
  },
  // AsyncStorage.clear() fails on iOS when nothing was ever stored.
  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
