import { createApiCaller } from "@ski/shared";
import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { queryClient } from "@/queries/client";
import { credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { follow, shareSession } from "../../../../tests/social-data";

export * from "../../../../tests/social-data";

const realFetch = jest.mocked(fetch).getMockImplementation();
const callApi = createApiCaller(process.env.TEST_SERVER_ORIGIN, realFetch);

afterEach(() => jest.mocked(fetch).mockImplementation(realFetch));

export async function newSkier(displayName: string) {
  const body = { username: randomUUID().slice(0, 13), password: "a test password", displayName };
  const { token, user } = await callApi("signUp", { body });
  return { ...user, user, token, call: (name, input) => callApi(name, input, { token }) };
}

/** Anna is signed in. She follows Björn, who has confirmed her and shared a session. */
export async function friends() {
  const [anna, bjorn] = await Promise.all([newSkier("Anna Test"), newSkier("Björn Test")]);
  await follow(anna, bjorn);
  await credentials.enter(anna);
  return { anna, bjorn, session: await shareSession(bjorn, "Evening laps") };
}

/** The server answers the app's next such request at once, but the reply waits to be let through. */
export function holdReply(method: string, path: RegExp) {
  const before = jest.mocked(fetch).getMockImplementation();
  let isTaken = false;
  let gate;
  jest.mocked(fetch).mockImplementation(async (url, init) => {
    if (isTaken || init.method !== method || !path.test(url)) return before(url, init);
    isTaken = true;
    const response = await before(url, init);
    await new Promise((resolve, reject) => (gate = { resolve, reject }));
    return response;
  });
  return {
    answered: () => waitFor(() => expect(gate).toBeDefined()),
    release: () => act(async () => gate.resolve()),
    lose: () => act(async () => gate.reject(new Error("The signal dropped"))),
  };
}

export const allSent = () =>
  waitFor(() => {
    const { items } = outbox.state.getState();
    expect(items.filter(({ authorId }) => authorId === credentials.userId())).toEqual([]);
  });

/** Nothing is loading, and the screens have heard so. */
export async function allLoaded() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export const list = () => screen.UNSAFE_getByProps({ onEndReachedThreshold: 2 });
export const pullToRefresh = () => act(async () => list().props.refreshControl.props.onRefresh());
export const scrollToEnd = () => act(async () => list().props.onEndReached());
