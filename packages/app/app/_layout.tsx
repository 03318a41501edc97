export { AppRoot as default } from "@/components/shell/AppRoot";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
