import type { Person } from "@ski/shared";
import { askToConfirm } from "@/stores/confirmation";
import { showError, showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { outbox } from "../outbox";
import { personOf, type RelationWrite } from "./relations";

async function send(write: RelationWrite, done?: string): Promise<void> {
  try {
    await outbox.add({ ...write, person: personOf(write.person) });
    if (done) showToast(done);
  } catch (error) {
    showError(error);
  }
}

export const follow = (person: Person) => send({ kind: "follow", person, following: true });

export const confirmFollower = (person: Person) =>
  send({ kind: "confirmFollower", person }, strings.people.confirmedToast(person.displayName));

/** Sharing lets in the new followers who were named beside the button. */
export async function confirmFollowers(people: Person[]): Promise<void> {
  for (const person of people) await send({ kind: "confirmFollower", person });
}

export const unblock = (person: Person) =>
  send(
    { kind: "block", person, blocked: false },
    strings.people.unblockedToast(person.displayName),
  );

/** Following again would not bring their maps back, so a confirmed follower is asked first. */
export async function unfollow(person: Person & { confirmedMe: boolean }): Promise<void> {
  const question = strings.people.unfollowQuestion(person.displayName);
  if (person.confirmedMe && !(await askToConfirm(question))) return;
  await send({ kind: "follow", person, following: false });
}

export async function askToRemoveFollower(person: Person): Promise<void> {
  const question = strings.people.removeQuestion(person.displayName);
  if (!(await askToConfirm({ ...question, destructive: true }))) return;
  await send({ kind: "removeFollower", person });
}

export async function askToBlock(person: Person): Promise<void> {
  const question = strings.people.blockQuestion(person.displayName);
  if (!(await askToConfirm({ ...question, destructive: true }))) return;
  await send(
    { kind: "block", person, blocked: true },
    strings.people.blockedToast(person.displayName),
  );
}
