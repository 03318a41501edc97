import { configure, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { store } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/testing-library";

configure({ asyncUtilTimeout: 20_000 });

/**
 * Opens the whole app at a route, or for null at the link that the phone launched it with.
 * Not `renderRouter`: its fake timers starve a real server.
 */
export async function renderApp(location = "/") {
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  // Replies and timers arrive when they will, outside any act(); tests wait for what they show.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const app = render(<ExpoRoot context={getMockContext("./app")} location={location} />);
  await screen.findAllByTestId("connection-state");
  return { ...app, getPathname: () => store.getRouteInfo().pathname };
}
