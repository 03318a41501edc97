import { LIMITS, type Sport } from "@ski/shared";
import { readGpx, summariseTrack, UnreadableGpx } from "@ski/shared/track";
import type { PickedFile } from "@/device/types";
import type { Library } from "./createLibrary";
import { spanOf } from "./rows";
import { defaultTitle } from "./titles";

/** Nobody starts two sessions this close together and skis the same distance in both. */
const SAME_START_MS = 60_000;
const SAME_DISTANCE = 0.01;

/** Saves the file as a private session, unless it is one already. Throws `UnreadableGpx`. */
export async function importGpx(
  library: Library,
  file: Pick<PickedFile, "bytes" | "readText">,
  { id, fallbackSport }: { id: string; fallbackSport: Sport },
): Promise<{ id: string; isNew: boolean }> {
  if (file.bytes > LIMITS.gpxBytes) throw new UnreadableGpx("too_large");
  const gpx = readGpx(await file.readText());
  const summary = summariseTrack(gpx.track);
  const { startedAt, distanceM } = summary;
  const span = spanOf(gpx.track);

  const twin = library
    .visible()
    .find(
      (session) =>
        session.original?.span === span ||
        (Math.abs(Date.parse(session.startedAt) - startedAt) < SAME_START_MS &&
          Math.abs(session.distanceM - distanceM) <= distanceM * SAME_DISTANCE),
    );
  if (twin) return { id: twin.id, isNew: false };

  // Not the file's own name: watches name an activity after its town, and titles sync.
  const sport = gpx.sport ?? fallbackSport;
  const title = defaultTitle(startedAt, sport);
  await library.save(id, summary, { title, sport, trim: null, showEnds: false });
  return { id, isNew: true };
}
