// Stand-ins for the native side of each library. The app's own adapters run unchanged.
import { runInThisContext } from "node:vm";

process.env.EXPO_PUBLIC_API_URL = process.env.TEST_SERVER_ORIGIN;

// Expo's fetch is native, so Node's takes its place; it accepts only its own abort signals.
const nodeFetch = runInThisContext("fetch");
globalThis.fetch = jest.fn((url, init) => nodeFetch(url, { ...init, signal: undefined }));

// The app's timers end with its test file; the query cache's would keep Jest waiting for days.
let isOver = false;
afterAll(() => void (isOver = true));
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = (run, ...rest) => start((...args) => isOver || run(...args), ...rest).unref();
}

// As in the bundle, where metro.config.js leaves it out.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("react-native-reanimated/mock", () => ({}));

jest.mock("expo-file-system", () => jest.requireActual("./fileSystem"));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native-webview", () => jest.requireActual("./webView"));

jest.mock("expo-location", () => jest.requireActual("./location").location);
jest.mock("expo-task-manager", () => jest.requireActual("./location").taskManager);

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Heavy: "heavy" },
  impactAsync: jest.fn(async () => {}),
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
  };
});

jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  };
});
