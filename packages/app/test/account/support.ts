import { createApiCaller } from "@ski/shared";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

export const callApi = createApiCaller(process.env.TEST_SERVER_ORIGIN);
export const PASSWORD = "a long test password";

export const newUsername = () => `test-${randomUUID().slice(0, 8)}`;

export function signUp() {
  const username = newUsername();
  return callApi("signUp", { body: { username, displayName: username, password: PASSWORD } });
}

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
