import { z } from "zod";
import { account } from "./account";
import { instant } from "./common";
import { person } from "./people";
import { conditionReport, groomingEvent } from "./reports";
import { exportedSession, kudos, sessionComment } from "./sessions";

/** Everything the server holds that a skier wrote. */
export const serverExport = z.object({
  format: z.literal(1),
  exportedAt: instant,
  profile: account,
  sessions: z.array(exportedSession),
  reports: z.array(conditionReport),
  grooming: z.array(groomingEvent),
  follows: z.array(person),
  followers: z.array(person),
  blocks: z.array(person),
  comments: z.array(sessionComment),
  kudos: z.array(kudos),
});
export type ServerExport = z.infer<typeof serverExport>;
