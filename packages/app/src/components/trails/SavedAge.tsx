import { Pill } from "@/components/ui";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatAge } from "@/strings/format";

/** Says how old the phone's copy is. Nothing while `savedAt` is null. */
export function SavedAge({ savedAt }: { savedAt: number | null }) {
  const now = useNow();
  if (savedAt === null) return null;
  const text = strings.trails.savedAge(formatAge(savedAt, now));
  return <Pill icon="cloud-offline-outline" label={text} />;
}
