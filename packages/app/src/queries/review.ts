import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { library } from "@/services/sessions";
import type { ReviewChoices } from "@/services/sessions/createReviewer";
import { reviewer } from "@/services/sessions/storage";
import type { Original } from "@/services/sessions/types";
import { catalogue } from "@/services/trails";
import { queryClient } from "./client";

/** Work on the phone's own data. A track is large, so it is kept only while its screen is open. */
const LOCAL = {
  networkMode: "always",
  gcTime: 0,
  staleTime: Infinity,
  structuralSharing: false,
  retry: false,
} as const;

/** Its data is null when the track is on another phone. */
export const useOriginal = (id: string) =>
  useQuery({ ...LOCAL, queryKey: ["original", id], queryFn: () => library.readOriginal(id) });

/** `key` must change whenever `original` does. */
export function useReview(
  key: string,
  original: Original | null | undefined,
  { sport, trim, showEnds }: ReviewChoices,
) {
  const choices = { sport, trim, showEnds };
  return useQuery({
    ...LOCAL,
    queryKey: ["review", key, choices],
    queryFn: original ? () => reviewer.review(original, choices) : skipToken,
    placeholderData: keepPreviousData,
  });
}

catalogue.onChange(() => void queryClient.invalidateQueries({ queryKey: ["review"] }));
