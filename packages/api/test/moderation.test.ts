import { beforeEach, expect, test } from "bun:test";
import { reports } from "../src/db/schema";
import { newId, outcome } from "./support/api";
import { SECRETS, setScene } from "./support/scene";
import { about, save } from "./support/skiing";

let api, people, session, inputs;
beforeEach(async () => {
  ({ api, people, session, inputs } = await setScene());
});

const flag = (call, subject, subjectId, more) =>
  call("flag", { body: { id: newId(), subject, subjectId, reason: "abuse", ...more } });

test("a removed session is gone for good", async () => {
  await flag(people.confirmed.call, "session", session.id);
  expect(await api.admin("list-flags")).toContain(
    `session ${session.id} by owner: "${SECRETS.title}"`,
  );
  await api.admin("remove-session", session.id);
  expect(await api.admin("list-flags")).toBe("Nothing is flagged.");
  expect(await outcome(save(people.owner, inputs.saveSession.body))).toBe("session_deleted");
});

test("a comment can be flagged only by those who can read it, and removed", async () => {
  const { commentId } = inputs.deleteComment.params;
  expect(await outcome(flag(people.stranger.call, "comment", commentId))).toBe("not_found");
  await flag(people.owner.call, "comment", commentId);
  expect(await api.admin("list-flags")).toContain(
    `comment ${commentId} by confirmed: "${SECRETS.comment}"`,
  );
  await api.admin("remove-comment", commentId);
  expect((await people.owner.call("listComments", about(session))).items).toEqual([]);
  expect(await outcome(api.admin("remove-comment", commentId))).toBe("not_found");
});

test("a guest can flag a condition report", async () => {
  const report = { ...inputs.addReport.body, isOfficial: false, createdAt: api.now() };
  await api.db.insert(reports).values(report);
  await flag(api.guest, "report", report.id);
  expect(await api.admin("list-flags")).toContain("abuse, says a guest");
  await api.admin("remove-report", report.id);
  expect(await api.db.$count(reports)).toBe(0);
  expect(await outcome(flag(api.guest, "report", report.id))).toBe("not_found");
});

test("a flag lands once, shows no control characters, and can be dismissed", async () => {
  const more = { id: newId(), note: "a\u001b[2J\u009b\nb" };
  await flag(people.owner.call, "person", people.blocked.id, more);
  await flag(people.owner.call, "person", people.blocked.id, more);
  const lines = (await api.admin("list-flags")).split("\n");
  expect(lines).toHaveLength(3);
  expect(lines.join()).not.toMatch(/\p{Cc}/u);
  await api.admin("dismiss-flag", more.id);
  expect(await api.admin("list-flags")).toBe("Nothing is flagged.");
});

test("a removed account is signed out", async () => {
  await api.admin("remove-account", "Blocked");
  expect(await outcome(people.blocked.call("getAccount"))).toBe("not_signed_in");
  expect(await outcome(api.admin("remove-account", "blocked"))).toBe("not_found");
});
