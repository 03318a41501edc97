// What `npm start` shows: a drawn facility and a few accounts, all named as samples.
import { inArray } from "drizzle-orm";
import { users } from "../db/schema";
import { loadCatalogue } from "../services/catalogue/load";
import { addComment } from "../services/comments";
import type { Actor, Context } from "../services/context";
import { createAccount } from "../services/credentials";
import { confirmFollower, follow } from "../services/follows";
import { grantRole } from "../services/groomer-roles";
import type { Samples } from "../services/health";
import { giveKudos } from "../services/kudos";
import { saveSession } from "../services/session-sync";
import { ROUTES, SAMPLE_CATALOGUE, SAMPLE_FACILITY_ID } from "./catalogue";
import { seedConditions } from "./conditions";
import { moveSamplesOn } from "./dating";
import { record, type Outing } from "./outings";

const PASSWORD = "sample-password";
const JOINED_HOURS_AGO = 30 * 24;
const SKIERS = ["Astrid", "Erik", "Maja"] as const;
const NAMES = [...SKIERS, "Groomer"] as const;
type Name = (typeof NAMES)[number];

const usernameOf = (name: Name) => `sample-${name.toLowerCase()}`;
const { short, ridge, long, asphalt } = ROUTES;

interface SharedOuting extends Outing {
  by: Name;
  kudos: Name[];
  thread: [author: Name, text: string][];
}

const OUTINGS: SharedOuting[] = [
  {
    by: "Erik",
    title: "Sample: long loop on new snow",
    sport: "classic",
    routes: [long],
    speed: 3.4,
    hoursAgo: 3,
    kudos: ["Maja"],
    thread: [
      ["Maja", "What wax did you use?"],
      ["Erik", "Blue extra, three thin layers. It held all the way up the ridge."],
    ],
  },
  {
    by: "Maja",
    title: "Sample: three fast laps",
    sport: "skate",
    routes: [short, short, short],
    speed: 4.9,
    hoursAgo: 7,
    kudos: ["Astrid", "Erik"],
    thread: [["Astrid", "That is some pace!"]],
  },
  {
    by: "Astrid",
    title: "Sample: ridge and back",
    sport: "classic",
    routes: [ridge],
    speed: 3,
    hoursAgo: 26,
    kudos: ["Erik", "Maja"],
    thread: [["Erik", "Join us on Sunday?"]],
  },
  {
    by: "Maja",
    title: "Sample: both big loops",
    sport: "skate",
    routes: [ridge, long],
    speed: 4.3,
    hoursAgo: 52,
    kudos: ["Erik"],
    thread: [],
  },
  {
    by: "Erik",
    title: "Sample: double poling",
    sport: "rollerski",
    routes: [asphalt],
    speed: 4.5,
    hoursAgo: 99,
    kudos: [],
    thread: [],
  },
];

async function seedPeople({ db, now }: Context): Promise<void> {
  const ids = new Map<Name, string>();
  const idOf = (name: Name) => ids.get(name) ?? "";
  const as = (name: Name, hoursAgo: number): Actor => ({
    db,
    userId: idOf(name),
    now: new Date(now.getTime() - hoursAgo * 3600_000),
  });

  for (const name of NAMES) {
    const body = { username: usernameOf(name), password: PASSWORD, displayName: `Sample ${name}` };
    ids.set(name, (await createAccount(as(name, JOINED_HOURS_AGO), body)).user.id);
  }
  await grantRole(as("Groomer", JOINED_HOURS_AGO), SAMPLE_FACILITY_ID);

  for (const follower of SKIERS) {
    for (const followee of SKIERS.filter((name) => name !== follower)) {
      await follow(as(follower, JOINED_HOURS_AGO), idOf(followee));
      await confirmFollower(as(followee, JOINED_HOURS_AGO), idOf(follower));
    }
  }

  for (const { by, kudos, thread, ...outing } of OUTINGS) {
    const finished = outing.hoursAgo - 1.5;
    const { id } = await saveSession(as(by, finished), record(outing, now, by));
    for (const fan of kudos) await giveKudos(as(fan, finished - 0.2), id);
    for (const [i, [author, text]] of thread.entries()) {
      await addComment(as(author, finished - 0.3 * (i + 1)), id, { id: crypto.randomUUID(), text });
    }
  }

  await seedConditions(as);
}

/** Safe to repeat: the samples move on to today, or are made afresh if an account was deleted. */
export function seedSamples({ db, now }: Context): Promise<Samples> {
  const usernames = NAMES.map(usernameOf);
  const isSample = inArray(users.username, usernames);
  return db.transaction(async (tx) => {
    await loadCatalogue(tx, SAMPLE_CATALOGUE);
    const [first, ...others] = await tx.select().from(users).where(isSample);
    if (first && others.length === usernames.length - 1) {
      // The accounts' age says when the samples were last dated.
      const createdAt = new Date(now.getTime() - JOINED_HOURS_AGO * 3600_000);
      const byMs = createdAt.getTime() - first.createdAt.getTime();
      if (byMs > 0) await moveSamplesOn({ db: tx, now }, byMs);
      await tx.update(users).set({ createdAt }).where(isSample);
    } else {
      await tx.delete(users).where(isSample);
      await seedPeople({ db: tx, now });
    }
    return {
      accounts: usernames.map((username) => ({ username, password: PASSWORD })),
      trailId: short.id,
    };
  });
}
