import { configure, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

configure({ asyncUtilTimeout: 20_000 });

/** Opens the whole app at a route, on the real clock, since it talks to a real server. */
export async function renderApp(initialUrl = "/") {
  const app = renderRouter("./app", { initialUrl });
  jest.useRealTimers();
  await screen.findAllByTestId("connection-state");
  return app;
}
