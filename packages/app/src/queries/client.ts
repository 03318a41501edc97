import { isFinalRefusal } from "@ski/shared";
import { QueryClient } from "@tanstack/react-query";

export const KEPT_FOR_MS = 14 * 24 * 3600_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Saved to disk, so that it opens with no signal after a restart. */
      keepOffline?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: KEPT_FOR_MS,
      retry: (failures, error) => failures < 1 && !isFinalRefusal(error),
    },
    // A mutation here is a form or a local write; it should fail with a reason, not wait.
    mutations: { networkMode: "always" },
  },
});
