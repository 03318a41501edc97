import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SplashScreen } from "expo-router";
import { Linking } from "react-native";
import { catalogue } from "@/services/trails";
import { renderApp } from "./support/renderApp";

jest.mock("expo-router/build/utils/splash");

const mockLink = "skitrail://trail/sample-ridge";
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: () => mockLink,
}));

test("the splash screen stays until there is a screen to show", async () => {
  let finishLoading;
  const { load } = catalogue;
  jest.spyOn(catalogue, "load").mockImplementationOnce(async () => {
    await new Promise((resolve) => (finishLoading = resolve));
    await load();
  });
  const rendering = renderApp();
  await waitFor(() => expect(finishLoading).toBeDefined());
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  finishLoading();
  await rendering;
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test("a link that launches the app opens its screen, with the map behind it", async () => {
  // The router asks Expo on iOS, and React Native on Android.
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(mockLink);

  const app = await renderApp(null);
  await waitFor(() => expect(app.getPathname()).toBe("/trail/sample-ridge"));
  fireEvent.press(await screen.findByRole("button", { name: "Back" }));
  await waitFor(() => expect(app.getPathname()).toBe("/"));
});
