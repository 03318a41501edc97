import { beforeEach, expect, test } from "bun:test";
import { tokens, users } from "../src/db/schema";
import { outcome, PASSWORD, startApi } from "./support/api";

let api;
beforeEach(async () => {
  api = await startApi();
});

const signIn = (username, password = PASSWORD, call = api.guest) =>
  call("signIn", { body: { username, password } });

test("a skier signs up, in and out", async () => {
  const asa = await api.signUp("Asa", " Åsa Öberg ");
  expect(await asa.call("getAccount")).toMatchObject({
    username: "asa",
    displayName: "Åsa Öberg",
    role: "skier",
    facilityIds: [],
  });

  const secondPhone = api.caller(await signIn(" ASA "));
  await asa.call("signOut");
  expect(await outcome(asa.call("getAccount"))).toBe("not_signed_in");
  expect((await secondPhone("getAccount")).id).toBe(asa.id);
});

test("a taken username and wrong credentials are refused", async () => {
  await api.signUp("asa");
  expect(await outcome(api.signUp("ASA"))).toBe("username_taken");
  expect(await outcome(signIn("asa", "wrong horse"))).toBe("wrong_credentials");
  expect(await outcome(signIn("nobody"))).toBe("wrong_credentials");
});

test("the database holds no password, token or recovery code", async () => {
  const asa = await api.signUp("asa");
  const stored = JSON.stringify([
    await api.db.select().from(users),
    await api.db.select().from(tokens),
  ]);
  expect(stored).toContain("$argon2id$");
  for (const secret of [PASSWORD, asa.token, asa.recoveryCode])
    expect(stored).not.toContain(secret);
});

test("changing the password signs out every other phone", async () => {
  const asa = await api.signUp("asa");
  const other = api.caller(await signIn("asa"));
  const change = (currentPassword) =>
    asa.call("changePassword", { body: { currentPassword, newPassword: "blå valla" } });
  expect(await outcome(change("wrong horse"))).toBe("wrong_password");
  await change(PASSWORD);

  expect(await outcome(asa.call("getAccount"))).toBe("ok");
  expect(await outcome(other("getAccount"))).toBe("not_signed_in");
  expect(await outcome(signIn("asa"))).toBe("wrong_credentials");
  expect(await outcome(signIn("asa", "blå valla".normalize("NFD")))).toBe("ok");
});

test("a recovery code works once, however it is typed, and signs out every phone", async () => {
  const asa = await api.signUp("asa");
  const recover = (recoveryCode) =>
    api.guest("recover", { body: { username: "asa", recoveryCode, newPassword: "new password" } });
  const recovered = await recover(asa.recoveryCode.toLowerCase().replaceAll("-", " "));

  expect(await outcome(asa.call("getAccount"))).toBe("not_signed_in");
  expect(await outcome(api.caller(recovered)("getAccount"))).toBe("ok");
  expect(await outcome(signIn("asa", "new password"))).toBe("ok");
  expect(await outcome(recover(asa.recoveryCode))).toBe("wrong_credentials");
  expect(await outcome(recover(recovered.recoveryCode))).toBe("ok");
});

test("the password gets a new recovery code, which ends the old one", async () => {
  const asa = await api.signUp("asa");
  const replace = (currentPassword) =>
    asa.call("replaceRecoveryCode", { body: { currentPassword } });
  const recover = (recoveryCode) =>
    api.guest("recover", { body: { username: "asa", recoveryCode, newPassword: "new password" } });
  const { recoveryCode } = await replace(PASSWORD);
  expect(await outcome(replace("wrong horse"))).toBe("wrong_password");

  expect(await outcome(recover(asa.recoveryCode))).toBe("wrong_credentials");
  expect(await outcome(recover(recoveryCode))).toBe("ok");
});

test("ten wrong guesses, even at once, close one username to one address for a while", async () => {
  await Promise.all([api.signUp("asa"), api.signUp("bosse")]);
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => outcome(signIn("asa", "guess"))),
  );
  expect(guesses.filter((code) => code === "wrong_credentials")).toHaveLength(10);
  expect(await outcome(signIn("asa"))).toBe("throttled");

  expect(await outcome(signIn("bosse"))).toBe("ok");
  expect(await outcome(signIn("asa", PASSWORD, api.caller({ address: "192.0.2.2" })))).toBe("ok");
  api.advance(15 * 60_000);
  for (let i = 0; i < 12; i++) expect(await outcome(signIn("asa"))).toBe("ok");
});
