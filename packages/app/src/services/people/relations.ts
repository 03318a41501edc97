import type { Person, Relation } from "@ski/shared";
import type { Write } from "../outbox/writes";

export const RELATION_KINDS = ["follow", "confirmFollower", "removeFollower", "block"] as const;
export type RelationWrite = Write<(typeof RELATION_KINDS)[number]>;

const NOT_FOLLOWED = { followedByMe: false, confirmedMe: false };
const NOT_A_FOLLOWER = { followsMe: false, confirmedByMe: false };

export const personOf = ({ id, username, displayName }: Person): Person => ({
  id,
  username,
  displayName,
});

/** For someone whom the server has not yet described. */
export const asStranger = (person: Person): Relation => ({
  ...person,
  ...NOT_FOLLOWED,
  ...NOT_A_FOLLOWER,
});

/** How two skiers stand once the server has a write. Applying it twice changes nothing more. */
export function relationAfter(relation: Relation, write: RelationWrite): Relation {
  if (write.person.id !== relation.id) return relation;
  switch (write.kind) {
    case "follow":
      return { ...relation, ...(write.following ? { followedByMe: true } : NOT_FOLLOWED) };
    case "confirmFollower":
      return { ...relation, confirmedByMe: relation.followsMe };
    case "removeFollower":
      return { ...relation, ...NOT_A_FOLLOWER };
    case "block":
      return write.blocked ? { ...relation, ...NOT_FOLLOWED, ...NOT_A_FOLLOWER } : relation;
  }
}

export const isNewFollower = ({ followsMe, confirmedByMe }: Relation): boolean =>
  followsMe && !confirmedByMe;

const endsMyFollow = (write: RelationWrite): boolean =>
  write.kind === "follow" ? !write.following : write.kind === "block" && write.blocked;

/** What writes that are still on the phone mean for what it shows. */
export function overlayOf(writes: RelationWrite[]) {
  const blocks = new Map<string, Write<"block">>();
  for (const write of writes) if (write.kind === "block") blocks.set(write.person.id, write);
  return {
    over: (relation: Relation) => writes.reduce(relationAfter, relation),
    hidesSessionsOf: (id: string) =>
      writes.some((write) => write.person.id === id && endsMyFollow(write)),
    isBlocked: (id: string) => blocks.get(id)?.blocked === true,
    isUnblocked: (id: string) => blocks.get(id)?.blocked === false,
    blocked: [...blocks.values()].flatMap(({ person, blocked }) => (blocked ? [person] : [])),
    followed: writes.flatMap((write) =>
      write.kind === "follow" && write.following ? [write.person] : [],
    ),
  };
}
