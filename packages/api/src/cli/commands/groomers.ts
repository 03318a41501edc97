import { catalogueId } from "@ski/shared";
import { z } from "zod";
import { userIdOf } from "../../services/accounts";
import type { Actor, Context } from "../../services/context";
import {
  grantRole,
  listGroomers,
  listRoleRequests,
  revokeRole,
} from "../../services/groomer-roles";
import { defineCommand, quoted } from "./command";

type Role = Awaited<ReturnType<typeof listGroomers>>[number];

/** Starts with the two arguments that granting and revoking take. */
const describeRole = ({ username, facilityId, facilityName, town }: Role) =>
  `${username} ${facilityId}  ${quoted(`${facilityName}, ${town}`)}`;

async function describeRequests(context: Context): Promise<string> {
  const paragraphs = (await listRoleRequests(context)).map(
    ({ createdAt, note, ...role }) =>
      `${describeRole(role)}\n  asked ${createdAt.toISOString()}: ${quoted(note)}`,
  );
  return paragraphs.join("\n\n") || "No requests are open.";
}

const onRole = (
  summary: string,
  act: (groomer: Actor, facilityId: string) => Promise<void>,
  outcome: string,
) =>
  defineCommand({
    usage: "USERNAME FACILITY_ID",
    summary,
    args: z.tuple([z.string(), catalogueId]),
    async run(context, [username, facilityId]) {
      await act({ ...context, userId: await userIdOf(context, username) }, facilityId);
      return `${username} ${outcome} at ${facilityId}.`;
    },
  });

export const groomerCommands = {
  "list-role-requests": defineCommand({
    usage: "",
    summary: "List who is asking for the groomer role",
    args: z.tuple([]),
    run: describeRequests,
  }),
  "list-groomers": defineCommand({
    usage: "",
    summary: "List who holds the groomer role",
    args: z.tuple([]),
    run: async (context) =>
      (await listGroomers(context)).map(describeRole).join("\n") || "Nobody holds the role.",
  }),
  "grant-groomer": onRole("Make an account a facility's groomer", grantRole, "is a groomer"),
  "revoke-groomer": onRole("End the role, or turn down a request", revokeRole, "is not a groomer"),
};
