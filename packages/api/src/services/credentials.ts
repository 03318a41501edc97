import { Refusal, type ReplyOf, type SignedIn, type ValidInputOf } from "@ski/shared";
import { and, eq, ne } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { tokens, users } from "../db/schema";
import { getAccount, searchTextOf } from "./accounts";
import type { Actor, Context, Member, Visitor } from "./context";
import { hashSecret, issueToken } from "./tokens";

const QUARTER_HOUR_MS = 15 * 60_000;
// Only the first is tight: a whole club can share one address, and a stranger elsewhere should
// not easily lock a skier out.
const FAILURES_PER_USERNAME_AND_ADDRESS = { limit: 10, windowMs: QUARTER_HOUR_MS };
const FAILURES_PER_USERNAME = { limit: 100, windowMs: QUARTER_HOUR_MS };
const FAILURES_PER_ADDRESS = { limit: 300, windowMs: QUARTER_HOUR_MS };
const SIGN_UPS_PER_ADDRESS = { limit: 1000, windowMs: QUARTER_HOUR_MS };

/** The smallest cost that OWASP recommends. */
const ARGON2 = { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 } as const;
/** Keyboards differ in whether "å" is one code point or two. */
const hashPassword = (password: string) => Bun.password.hash(password.normalize(), ARGON2);
const isPassword = (password: string, hash: string) =>
  Bun.password.verify(password.normalize(), hash);

/** No 0, 1, I or O, which are mistaken for each other on paper. */
const CODE_LETTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";

/** Five groups of four letters: 100 bits. */
function newRecoveryCode(): string {
  const letter = () => CODE_LETTERS[randomInt(CODE_LETTERS.length)];
  return Array.from({ length: 5 }, () => Array.from({ length: 4 }, letter).join("")).join("-");
}

const hashRecoveryCode = (code: string) => hashSecret(code.toUpperCase().replace(/[^A-Z\d]/g, ""));

/** Counted before the attempt, so that parallel guesses cannot outrun the count. */
async function countingFailures<Result>(
  { throttle, address }: Visitor,
  account: string,
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const refunds: (() => void)[] = [];
  let failed = false;
  try {
    refunds.push(throttle.spend(FAILURES_PER_USERNAME_AND_ADDRESS, `${address} ${account}`));
    refunds.push(throttle.spend(FAILURES_PER_USERNAME, account));
    refunds.push(throttle.spend(FAILURES_PER_ADDRESS, address));
    const result = await attempt();
    failed = result === undefined;
    return result;
  } finally {
    if (!failed) for (const refund of refunds) refund();
  }
}

const admit = async (user: Actor): Promise<SignedIn> => ({
  token: await issueToken(user),
  user: await getAccount(user),
});

type SignUpBody = ValidInputOf<"signUp">["body"];

export async function createAccount(
  { db, now }: Context,
  { username, password, displayName }: SignUpBody,
): Promise<ReplyOf<"signUp">> {
  const recoveryCode = newRecoveryCode();
  const user = {
    username,
    displayName,
    searchText: searchTextOf(displayName, username),
    passwordHash: await hashPassword(password),
    recoveryHash: hashRecoveryCode(recoveryCode),
    createdAt: now,
  };
  return db.transaction(async (tx) => {
    const [made] = await tx
      .insert(users)
      .values(user)
      .onConflictDoNothing()
      .returning({ userId: users.id });
    if (!made) throw new Refusal("username_taken", "That username is taken.");
    return { ...(await admit({ db: tx, now, ...made })), recoveryCode };
  });
}

export function signUp(visitor: Visitor, body: SignUpBody): Promise<ReplyOf<"signUp">> {
  visitor.throttle.spend(SIGN_UPS_PER_ADDRESS, visitor.address);
  return createAccount(visitor, body);
}

const secretFields = { userId: users.id, passwordHash: users.passwordHash };

/** Matches only while the password that was checked is still the account's. */
const stillHas = ({ userId, passwordHash }: { userId: string; passwordHash: string }) =>
  and(eq(users.id, userId), eq(users.passwordHash, passwordHash));

export async function signIn(
  visitor: Visitor,
  { username, password }: ValidInputOf<"signIn">["body"],
): Promise<SignedIn> {
  const { db, now } = visitor;
  const signedIn = await countingFailures(visitor, username, async () => {
    // Usernames can be searched for, so a quick answer for an unknown one gives nothing away.
    const [user] = await db.select(secretFields).from(users).where(eq(users.username, username));
    if (!user || !(await isPassword(password, user.passwordHash))) return undefined;
    return db.transaction(async (tx) => {
      const [same] = await tx.select(secretFields).from(users).where(stillHas(user)).for("share");
      return same && admit({ db: tx, now, userId: user.userId });
    });
  });
  if (!signedIn) throw new Refusal("wrong_credentials", "Wrong username or password.");
  return signedIn;
}

export async function recover(
  visitor: Visitor,
  { username, recoveryCode, newPassword }: ValidInputOf<"recover">["body"],
): Promise<ReplyOf<"recover">> {
  const { db, now } = visitor;
  const nextCode = newRecoveryCode();
  const signedIn = await countingFailures(visitor, username, async () => {
    const passwordHash = await hashPassword(newPassword);
    return db.transaction(async (tx) => {
      const [user] = await tx
        .update(users)
        .set({ passwordHash, recoveryHash: hashRecoveryCode(nextCode) })
        .where(
          and(eq(users.username, username), eq(users.recoveryHash, hashRecoveryCode(recoveryCode))),
        )
        .returning({ userId: users.id });
      if (!user) return undefined;
      await tx.delete(tokens).where(eq(tokens.userId, user.userId));
      return admit({ db: tx, now, ...user });
    });
  });
  if (!signedIn) throw new Refusal("wrong_credentials", "Wrong username or recovery code.");
  return { ...signedIn, recoveryCode: nextCode };
}

/** Makes a change that needs the password. `change` returns the row that it updated, if any. */
async function withPassword(
  me: Member,
  password: string,
  change: (isUnchanged: ReturnType<typeof stillHas>) => Promise<{ id: string } | undefined>,
): Promise<void> {
  const changed = await countingFailures(me, me.userId, async () => {
    const [user] = await me.db.select(secretFields).from(users).where(eq(users.id, me.userId));
    if (!user || !(await isPassword(password, user.passwordHash))) return undefined;
    return change(stillHas(user));
  });
  if (!changed) throw new Refusal("wrong_password", "That is not your current password.");
}

export function changePassword(
  me: Member,
  { currentPassword, newPassword }: ValidInputOf<"changePassword">["body"],
): Promise<void> {
  const { db, userId, tokenHash } = me;
  return withPassword(me, currentPassword, async (isUnchanged) => {
    const passwordHash = await hashPassword(newPassword);
    return db.transaction(async (tx) => {
      const [updated] = await tx
        .update(users)
        .set({ passwordHash })
        .where(isUnchanged)
        .returning({ id: users.id });
      if (!updated) return undefined;
      await tx.delete(tokens).where(and(eq(tokens.userId, userId), ne(tokens.hash, tokenHash)));
      return updated;
    });
  });
}

export async function replaceRecoveryCode(
  me: Member,
  { currentPassword }: ValidInputOf<"replaceRecoveryCode">["body"],
): Promise<ReplyOf<"replaceRecoveryCode">> {
  const recoveryCode = newRecoveryCode();
  await withPassword(me, currentPassword, async (isUnchanged) => {
    const [updated] = await me.db
      .update(users)
      .set({ recoveryHash: hashRecoveryCode(recoveryCode) })
      .where(isUnchanged)
      .returning({ id: users.id });
    return updated;
  });
  return { recoveryCode };
}
