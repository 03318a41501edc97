import { trackToText } from "@ski/shared/track";
import { newId } from "./api";

/** A winding line at one fix a second. */
export const drawTrack = (points = 600) => [
  Array.from({ length: points }, (_, i) => ({
    t: 1_799_000_000_000 + i * 1000,
    lat: Number((61.2 + i * 2e-5).toFixed(6)),
    lon: Number((14.5 + Math.sin(i / 40) * 2e-3).toFixed(6)),
    acc: 5,
  })),
];

export const PLACE = {
  track: trackToText(drawTrack()),
  trails: [{ id: "trail-1", name: "Milspåret", share: 0.9, headline: true }],
  splits: [{ distanceM: 1000, movingSec: 300 }],
  ascentM: 42,
};

export const sessionBody = (changes = {}) => ({
  id: newId(),
  sport: "classic",
  title: "Morning classic",
  startedAt: "2027-01-15T08:00:00.000Z",
  movingSec: 1800,
  distanceM: 6000,
  visibility: "followers",
  ...changes,
});

export const save = (skier, body) => skier.call("saveSession", { body });
export const share = (skier, changes) => save(skier, sessionBody({ ...PLACE, ...changes }));
export const about = ({ id }) => ({ params: { id } });

export async function follow(follower, followee, { confirmed = false } = {}) {
  await follower.call("follow", { body: { followeeId: followee.id } });
  if (confirmed) await followee.call("confirmFollower", { params: { userId: follower.id } });
}

export const comment = (skier, session, text = "Fina spår!", id = newId()) =>
  skier.call("addComment", { ...about(session), body: { id, text } });

/** Every item of a list, page by page. `betweenPages` runs after each page. */
export async function allPages(skier, name, input = {}, betweenPages = async () => {}) {
  const items = [];
  let cursor;
  do {
    const page = await skier.call(name, { ...input, query: { ...input.query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
    await betweenPages();
  } while (cursor);
  return items;
}

export const idsOf = (items) => items.map((item) => item.id);
