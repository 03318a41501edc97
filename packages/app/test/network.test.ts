import NetInfo from "@react-native-community/netinfo";
import { watchConnection } from "@/device/network";

test("NetInfo is told never to probe a host, before anything listens to it", () => {
  const heard = [];
  watchConnection((isOnline) => heard.push(isOnline));
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );

  // Without the probe, iOS never says that the internet is reachable.
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected: true, isInternetReachable: false });
  listener({ isConnected: false });
  expect(heard.slice(-2)).toEqual([true, false]);
});

test("a release build sends nothing to an address that is not HTTPS", async () => {
  jest.resetModules();
  jest.replaceProperty(globalThis, "__DEV__", false);
  const { MAY_REACH_SERVER } = jest.requireActual("@/device/serverAddress");
  jest.restoreAllMocks();
  expect(MAY_REACH_SERVER).toBe(false);

  fetch.mockClear();
  await expect(jest.requireActual("@/services/api").api("health", {})).rejects.toThrow("No answer");
  expect(fetch).not.toHaveBeenCalled();
});
