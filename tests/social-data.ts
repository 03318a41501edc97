// Sessions, follows and comments made through the API, for the browser's and the phones' tests.
import { trackToText } from "@ski/shared/track";
import { randomUUID } from "node:crypto";

const wavyTrack = (startMs: number) => [
  Array.from({ length: 600 }, (_, i) => ({
    lat: 60.6 + i * 0.00003,
    lon: 15.6 + 0.004 * Math.sin(i / 60),
    t: startMs + i * 1000,
  })),
];

/** Shares a 2 km session with a map, a trail and splits. Returns what was sent. */
export async function shareSession(owner, title: string, minutesAgo = 60) {
  const startMs = Date.now() - minutesAgo * 60_000;
  const split = { distanceM: 1000, movingSec: 300 };
  const body = {
    ...{ id: randomUUID(), title, sport: "skate", visibility: "followers" },
    ...{ distanceM: 2000, movingSec: 600, splits: [split, split] },
    startedAt: new Date(startMs).toISOString(),
    trails: [{ id: "test-loop", name: "Test loop", share: 1, headline: true }],
    track: trackToText(wavyTrack(startMs)),
  };
  await owner.call("saveSession", { body });
  return body;
}

export async function follow(follower, followee, { confirmed = true } = {}) {
  await follower.call("follow", { body: { followeeId: followee.id } });
  if (confirmed) await followee.call("confirmFollower", { params: { userId: follower.id } });
}

export const comment = (author, { id }, text: string) =>
  author.call("addComment", { params: { id }, body: { id: randomUUID(), text } });

export const onServer = (skier, { id }) => skier.call("getSession", { params: { id } });

export async function commentsOnServer(skier, { id }) {
  const { items } = await skier.call("listComments", { params: { id }, query: {} });
  return items.map(({ text }) => text);
}
