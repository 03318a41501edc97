import type { InputOf, SignedIn } from "@ski/shared";
import type { Credentials } from "./createCredentials";

/** A recording belongs to whoever started it, so the account stays until it is saved. */
export class RecordingOpen extends Error {}

interface Dependencies {
  credentials: Credentials;
  isRecordingOpen: () => boolean;
}

/** The ways into and out of an account. */
export function createAccess({ credentials, isRecordingOpen }: Dependencies) {
  const asGuest = credentials.callAs(null);
  const currentUser = () => credentials.state.getState().user;

  function refuseIfRecording() {
    if (isRecordingOpen()) throw new RecordingOpen();
  }

  async function enter<Reply extends SignedIn>(username: string, ask: () => Promise<Reply>) {
    const before = currentUser();
    // Checked before asking, since a reply with a recovery code must not be thrown away.
    if (before && before.username !== username) refuseIfRecording();
    const reply = await ask();
    // The same name is another account if it was deleted and taken again.
    if (before && before.id !== reply.user.id) refuseIfRecording();
    await credentials.enter(reply);
    return reply;
  }

  return {
    refuseIfRecording,

    signIn: (body: InputOf<"signIn">["body"]) =>
      enter(body.username, () => asGuest("signIn", { body })),

    async signUp(body: InputOf<"signUp">["body"]) {
      if (currentUser()) refuseIfRecording();
      return enter(body.username, () => asGuest("signUp", { body }));
    },

    recover: (body: InputOf<"recover">["body"]) =>
      enter(body.username, () => asGuest("recover", { body })),

    async signOut() {
      refuseIfRecording();
      await credentials.leave();
    },
  };
}
