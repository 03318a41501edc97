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
