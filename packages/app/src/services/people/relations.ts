import type { Relation } from "@ski/shared";
import type { Write } from "../outbox/writes";

export const RELATION_KINDS = ["follow", "confirmFollower", "removeFollower", "block"] as const;
export type RelationWrite = Write<(typeof RELATION_KINDS)[number]>;

const NOT_FOLLOWED = { followedByMe: false, confirmedMe: false };
const NOT_A_FOLLOWER = { followsMe: false, confirmedByMe: false };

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
