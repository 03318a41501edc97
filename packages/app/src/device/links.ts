import { createURL } from "expo-linking";
import { Share } from "react-native";

/** Offers a link to a screen of the app to the share sheet. */
export async function shareLinkTo(path: string): Promise<"offered" | "copied"> {
  // As the message, because Android's sheet ignores `url`.
  await Share.share({ message: createURL(path) });
  return "offered";
}
