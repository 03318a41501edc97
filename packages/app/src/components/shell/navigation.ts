import { router } from "expo-router";

/** Back, or to the map when a link opened the screen and there is nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
