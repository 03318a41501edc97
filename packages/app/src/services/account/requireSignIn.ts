import { router } from "expo-router";
import type * as strings from "@/strings";
import { credentials } from "../api";

export type SignInReason = keyof typeof strings.account.reasons;

let waiting: ((isSignedIn: boolean) => void) | null = null;

/**
 * True at once when signed in. Otherwise opens sign-in, saying why, and resolves when the user is
 * back on the screen they came from: false if they backed out. Close any `Sheet` first.
 */
export function requireSignIn(reason: SignInReason): Promise<boolean> {
  if (credentials.userId()) return Promise.resolve(true);
  // A double tap opens one screen, and acts once.
  if (waiting) return Promise.resolve(false);
  return new Promise((resolve) => {
    waiting = resolve;
    router.push({ pathname: "/sign-in", params: { reason } });
  });
}

/** Called when the sign-in screen has closed, however it was left. */
export function resumeAfterSignIn(): void {
  waiting?.(credentials.userId() !== null);
  waiting = null;
}
