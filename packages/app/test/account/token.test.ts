import AsyncStorage from "@react-native-async-storage/async-storage";
import { Unreachable } from "@ski/shared";
import * as SecureStore from "expo-secure-store";
import { api, credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { callApi, signUp } from "./support";

const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const keychain = () => SecureStore.getItemAsync("token");

test("the token is in the keychain alone, where a locked phone can read it", async () => {
  const signedIn = await signUp();
  await credentials.enter(signedIn);
  await credentials.load();
  await api("getAccount", {});

  const everything = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(everything)).toContain(signedIn.user.id);
  expect(JSON.stringify(everything)).not.toContain(signedIn.token);
  expect(JSON.stringify(everything)).not.toContain(signedIn.recoveryCode);
  const token = expect.stringContaining(signedIn.token);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("token", token, WHILE_LOCKED);
  expect(SecureStore.getItemAsync).toHaveBeenLastCalledWith("token", WHILE_LOCKED);

  await credentials.leave();
  expect(SecureStore.deleteItemAsync).toHaveBeenLastCalledWith("token", WHILE_LOCKED);
  expect(await keychain()).toBeNull();
});

test("a token that cannot be read is no sign-out, and writes go out once it can", async () => {
  const { user, token } = await signUp();
  await credentials.enter({ user, token });
  const read = SecureStore.getItemAsync.getMockImplementation();
  SecureStore.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));
  await credentials.load();

  await expect(api("getAccount", {})).rejects.toThrow(Unreachable);
  await outbox.add({ kind: "displayName", displayName: "Written while locked" });
  await outbox.flush();
  expect(credentials.state.getState()).toMatchObject({ user, expired: false });
  expect(outbox.unsent()).toMatchObject([{ refusal: null }]);

  SecureStore.getItemAsync.mockImplementation(read);
  await outbox.flush();
  expect((await callApi("getAccount", {}, { token })).displayName).toBe("Written while locked");
  expect(credentials.state.getState().user.displayName).toBe("Written while locked");
});

test("a token that has outlived an uninstall is cleared", async () => {
  await credentials.enter(await signUp());
  await AsyncStorage.clear();
  await credentials.load();
  expect(credentials.userId()).toBeNull();
  expect(await keychain()).toBeNull();
});
