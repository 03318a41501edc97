import { listActivity, markActivitySeen } from "../services/activity";
import { block, listBlocks, unblock } from "../services/blocks";
import { flag } from "../services/flags";
import { confirmFollower, follow, removeFollower, unfollow } from "../services/follows";
import { getPerson, listFollowers, listFollowing, searchPeople } from "../services/people";
import type { Bind } from "./bind";

export function peopleRoutes(bind: Bind): void {
  bind("searchPeople", (me, { query }) => searchPeople(me, query.q));
  bind("getPerson", (me, { params }) => getPerson(me, params.id));
  bind("follow", (me, { body }) => follow(me, body.followeeId));
  bind("unfollow", (me, { body }) => unfollow(me, body.followeeId));
  bind("listFollowing", (me, { query }) => listFollowing(me, query.cursor));
  bind("listFollowers", (me, { query }) => listFollowers(me, query.cursor));
  bind("confirmFollower", (me, { params }) => confirmFollower(me, params.userId));
  bind("removeFollower", (me, { params }) => removeFollower(me, params.userId));
  bind("block", (me, { params }) => block(me, params.userId));
  bind("unblock", (me, { params }) => unblock(me, params.userId));
  bind("listBlocks", (me, { query }) => listBlocks(me, query.cursor));
  bind("listActivity", (me, { query }) => listActivity(me, query.cursor));
  bind("markActivitySeen", (me, { body }) => markActivitySeen(me, body.upTo));
  bind("flag", (visitor, { body }) => flag(visitor, body));
}
