import { screen } from "@testing-library/react-native";
import { api } from "@/services/api";
import { renderApp } from "./support/renderApp";

test("the app opens with its five tabs", async () => {
  await renderApp();
  for (const tab of ["Map", "Feed", "Record", "My sessions", "Account"]) {
    expect(screen.getByRole(/button|tab/, { name: tab })).toBeOnTheScreen();
  }
});

test("the app reaches its server", async () => {
  expect((await api("health", {})).status).toBe("ok");
});
