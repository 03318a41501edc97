import type { Person } from "@ski/shared";
import { outbox } from "../outbox";

/** Sharing lets in the new followers who were named beside the button. */
export async function confirmFollowers(people: Person[]): Promise<void> {
  for (const { id, username, displayName } of people) {
    await outbox.add({ kind: "confirmFollower", person: { id, username, displayName } });
  }
}
